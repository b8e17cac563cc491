import type { HandoverSummary } from './handover-schema';

export function countSummaryItems(summary: HandoverSummary): number {
  return Object.values(summary).flat().length;
}

/** The items of `summary` that `earlierSummary` lacks. A permit whose state has changed counts as new. */
export function subtractSummary(summary: HandoverSummary, earlierSummary: HandoverSummary): HandoverSummary {
  const earlierIds = new Set(Object.values(earlierSummary).flatMap((items) => items.map(({ id }) => id)));
  const earlierPermitStates = new Map(earlierSummary.unclosedPermits.map(({ id, state }) => [id, state]));
  const isNew = ({ id }: { id: string }): boolean => !earlierIds.has(id);
  return {
    majorHazards: summary.majorHazards.filter(isNew),
    unclosedPermits: summary.unclosedPermits.filter(({ id, state }) => earlierPermitStates.get(id) !== state),
    abnormalResults: summary.abnormalResults.filter(isNew),
    missedRounds: summary.missedRounds.filter(isNew),
    equipmentUnderRepair: summary.equipmentUnderRepair.filter(isNew),
  };
}
