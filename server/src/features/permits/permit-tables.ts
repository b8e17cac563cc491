import type { GasTest } from '@plant-safety/domain/permits/gas-test-schema';
import type {
  Permit,
  PermitApproval,
  PermitEntry,
  PermitMeasure,
  PermitWorker,
} from '@plant-safety/domain/permits/permit-schema';
import type { Generated, JSONColumnType } from 'kysely';
import type { HistoryTable } from '../../database/history-table';

interface ChildColumns {
  plantId: Generated<string>;
  permitId: string;
  /** The row's index in the permit's list. */
  rowIndex: number;
}

export interface PermitTables {
  permits: Omit<Permit, 'approverIds' | 'approvals' | 'workers' | 'measures' | 'gasTests' | 'entries' | 'history'>;
  permitApprovers: ChildColumns & { userId: string; requesterId: string };
  permitApprovals: ChildColumns & PermitApproval;
  permitWorkers: ChildColumns & PermitWorker;
  permitMeasures: ChildColumns & PermitMeasure;
  permitGasTests: ChildColumns &
    Omit<GasTest, 'toxicReadings'> & { toxicReadings: JSONColumnType<GasTest['toxicReadings']> };
  permitEntries: ChildColumns & PermitEntry;
  permitEvents: HistoryTable;
}
