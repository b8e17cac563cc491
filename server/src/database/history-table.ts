import type { HistoryEvent } from '@plant-safety/domain/records/history-event';
import type { Generated } from 'kysely';

export interface HistoryTable extends HistoryEvent {
  plantId: Generated<string>;
  recordId: string;
  eventIndex: number;
}
