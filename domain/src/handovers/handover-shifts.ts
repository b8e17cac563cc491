import { ConflictError } from '../errors/domain-errors';
import { getShift, type Shift, type ShiftCalendar } from '../plants/plant-shifts';
import { addDuration, HOUR_MS, type Instant } from '../time/instant';

const HANDOVER_GRACE_MS = 2 * HOUR_MS;

/** Until this time, the outgoing crew may still be finishing the shift's rounds and writing its handover. */
export function getGraceEnd(shift: Shift): Instant {
  return addDuration(shift.endAt, HANDOVER_GRACE_MS);
}

function getRecentShifts(plant: ShiftCalendar, now: Instant): [previous: Shift, current: Shift] {
  const currentShift = getShift(plant, now);
  return [getShift(plant, addDuration(currentShift.startAt, -1)), currentShift];
}

/** The shifts that a new handover offers, the default first. During its grace period that is the ended shift. */
export function listHandoverShifts(plant: ShiftCalendar, now: Instant): [Shift, ...Shift[]] {
  const [previousShift, currentShift] = getRecentShifts(plant, now);
  return now < getGraceEnd(previousShift) ? [previousShift, currentShift] : [currentShift];
}

/** The previous or current shift that starts at `shiftStartAt`, or the default shift without it. */
export function getHandoverShift(plant: ShiftCalendar, now: Instant, shiftStartAt?: Instant): Shift {
  if (shiftStartAt === undefined) return listHandoverShifts(plant, now)[0];
  const shift = getRecentShifts(plant, now).find(({ startAt }) => startAt === shiftStartAt);
  if (shift) return shift;
  throw new ConflictError('shift_unavailable', `neither the previous nor the current shift starts at ${shiftStartAt}`);
}
