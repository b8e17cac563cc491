import type { Area } from '../areas/area-schema';
import type { Certificate } from '../certificates/certificate-schema';
import type { Equipment } from '../equipment/equipment-schema';
import type { Handover } from '../handovers/handover-schema';
import type { Hazard } from '../hazards/hazard-schema';
import type { MaintenancePlan } from '../maintenance-plans/maintenance-plan-schema';
import type { Notification } from '../notifications/notification-schema';
import type { Permit } from '../permits/permit-schema';
import type { Plant } from '../plants/plant-schema';
import type { ProcessCard } from '../process-cards/process-card-schema';
import type { RiskPoint } from '../risk-points/risk-point-schema';
import type { Round } from '../rounds/round-schema';
import type { Route } from '../routes/route-schema';
import type { Course } from '../training/course-schema';
import type { TrainingRecord } from '../training/training-record-schema';
import type { User } from '../users/user-schema';
import type { WorkOrder } from '../work-orders/work-order-schema';

/** Every record type of the change feed. */
export interface RecordsByType {
  area: Area;
  certificate: Certificate;
  course: Course;
  equipment: Equipment;
  handover: Handover;
  hazard: Hazard;
  maintenance_plan: MaintenancePlan;
  notification: Notification;
  permit: Permit;
  plant: Plant;
  process_card: ProcessCard;
  risk_point: RiskPoint;
  round: Round;
  route: Route;
  training_record: TrainingRecord;
  user: User;
  work_order: WorkOrder;
}
