import type { OutboxCommand } from '../store/plant-store';
import { listUnsentCommands } from '../sync/pending-commands';
import { usePlantState } from './use-session';

export type SendStatus = 'sent' | 'pending' | 'rejected';

const statusCache = new WeakMap<OutboxCommand[], Map<string, SendStatus>>();

function getStatusesByRecordId(commands: OutboxCommand[]): Map<string, SendStatus> {
  const cachedStatuses = statusCache.get(commands);
  if (cachedStatuses) return cachedStatuses;
  const statuses = new Map<string, SendStatus>();
  for (const { recordId, status } of listUnsentCommands(commands)) {
    if (status === 'rejected') statuses.set(recordId, 'rejected');
    else if (!statuses.has(recordId)) statuses.set(recordId, 'pending');
  }
  statusCache.set(commands, statuses);
  return statuses;
}

export function useSendStatus(recordId: string): SendStatus {
  return usePlantState(({ commands }) => getStatusesByRecordId(commands).get(recordId) ?? 'sent');
}
