import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { HistoryTable } from '../../database/history-table';

export interface HazardTables {
  hazards: Omit<Hazard, 'workOrderAssigneeIds' | 'history'>;
  hazardEvents: HistoryTable;
}
