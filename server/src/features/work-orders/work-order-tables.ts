import type { Part, WorkOrder, WorkOrderEntry } from '@plant-safety/domain/work-orders/work-order-schema';
import type { Generated } from 'kysely';
import type { HistoryTable } from '../../database/history-table';

interface EntryKey {
  plantId: Generated<string>;
  workOrderId: string;
  entryIndex: number;
}

export interface WorkOrderTables {
  workOrders: Omit<WorkOrder, 'labourHours' | 'parts' | 'entries' | 'history'>;
  workOrderEvents: HistoryTable;
  workOrderEntries: EntryKey & Omit<WorkOrderEntry, 'parts'>;
  workOrderParts: EntryKey & Part & { partIndex: number };
}
