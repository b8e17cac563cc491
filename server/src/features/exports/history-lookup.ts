import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { HistoryEvent } from '@plant-safety/domain/records/history-event';

export function findLastEvent<Action extends string>(
  record: { history: HistoryEvent<Action>[] },
  ...actions: NoInfer<Action>[]
): HistoryEvent<Action> | undefined {
  return record.history.findLast(({ action }) => actions.includes(action));
}

/** Undefined until the fix is finished, and again after a failed verification. */
export function findFixEvent(hazard: Hazard): HistoryEvent | undefined {
  const isFixed = hazard.state === 'awaiting_verify' || hazard.state === 'closed';
  return isFixed ? findLastEvent(hazard, 'completed', 'repaired') : undefined;
}
