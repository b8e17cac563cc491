import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { Generated, Kysely } from 'kysely';
import type { AccountTables } from '../features/accounts/account-tables';
import type { AreaTables } from '../features/areas/area-tables';
import type { CertificateTables } from '../features/certificates/certificate-tables';
import type { EquipmentTables } from '../features/equipment/equipment-tables';
import type { FileTables } from '../features/files/file-tables';
import type { HandoverTables } from '../features/handovers/handover-tables';
import type { HazardTables } from '../features/hazards/hazard-tables';
import type { MaintenancePlanTables } from '../features/maintenance-plans/maintenance-plan-tables';
import type { NotificationTables } from '../features/notifications/notification-tables';
import type { PermitTables } from '../features/permits/permit-tables';
import type { PlantTables } from '../features/plants/plant-tables';
import type { ProcessCardTables } from '../features/process-cards/process-card-tables';
import type { RiskPointTables } from '../features/risk-points/risk-point-tables';
import type { RoundTables } from '../features/rounds/round-tables';
import type { RouteTables } from '../features/routes/route-tables';
import type { TrainingTables } from '../features/training/training-tables';
import type { UserTables } from '../features/users/user-tables';
import type { WorkOrderTables } from '../features/work-orders/work-order-tables';

/** Names are camel case here and snake case in PostgreSQL. */
export interface Tables
  extends
    AccountTables,
    AreaTables,
    CertificateTables,
    EquipmentTables,
    FileTables,
    HandoverTables,
    HazardTables,
    MaintenancePlanTables,
    NotificationTables,
    PermitTables,
    PlantTables,
    ProcessCardTables,
    RiskPointTables,
    RoundTables,
    RouteTables,
    TrainingTables,
    WorkOrderTables,
    UserTables {
  changes: { plantId: string; recordType: RecordType; recordId: string; userId: string | null; revision: number };
  feedEpoch: { epoch: string };
  idempotencyKeys: { userId: string; key: string; requestTarget: string; recordId: string; createdAt: Instant };
  recordCounters: { plantId: Generated<string>; recordType: string; lastNumber: number };
}

/** The connection pool. Its queries run as the table owner, without row-level security. */
export type Database = Kysely<Tables>;

/** One connection with an open transaction. */
export type Transaction = Kysely<Tables>;
