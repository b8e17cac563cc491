import { usePlantState } from '../../session/use-session';
import { countRecordsWithStatus } from '../../sync/pending-commands';

/** The numbers of distinct records with unsent content. */
export function useOutboxCounts(): { pendingCount: number; rejectedCount: number } {
  return {
    pendingCount: usePlantState(({ commands }) => countRecordsWithStatus(commands, 'pending')),
    rejectedCount: usePlantState(({ commands }) => countRecordsWithStatus(commands, 'rejected')),
  };
}
