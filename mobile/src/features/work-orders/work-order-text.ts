import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';

/** Null unless the order is completed with a note. */
export function findCompletionNote({ completedAt, history }: WorkOrder): string | null {
  if (completedAt === null) return null;
  return history.findLast(({ action }) => action === 'completed')?.note || null;
}
