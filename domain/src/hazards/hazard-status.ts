import type { Instant } from '../time/instant';
import type { Hazard, HazardState } from './hazard-schema';

/** The states in which the assignee has work to do. */
export const FIX_STATES: readonly HazardState[] = ['assigned', 'fixing'];
/** The states before the fix is finished. */
export const UNFIXED_STATES: readonly HazardState[] = ['reported', ...FIX_STATES];

export function isHazardOpen(hazard: Hazard): boolean {
  return hazard.closedAt === null;
}

/** The deadline of the next step: assignment of a major hazard, or the fix. */
export function getHazardDeadline(hazard: Hazard): Instant | null {
  if (hazard.state === 'reported') return hazard.escalatesAt;
  return FIX_STATES.includes(hazard.state) ? hazard.dueAt : null;
}

export function isHazardOverdue(hazard: Hazard, now: Instant): boolean {
  const deadline = getHazardDeadline(hazard);
  return deadline !== null && deadline < now;
}

/** A hazard that became major after its assignment needs another, which adds the interim control. */
export function needsAssignment(hazard: Hazard): boolean {
  return hazard.state === 'reported' || (FIX_STATES.includes(hazard.state) && hazard.escalatesAt !== null);
}
