import type { Instant } from '../time/instant';
import { addDays, toInstant, toLocalDate, type LocalTime } from '../time/plant-time';
import type { Plant } from './plant-schema';

export const DEFAULT_SHIFT_START_TIMES: LocalTime[] = ['08:00', '20:00'];

export type ShiftCalendar = Pick<Plant, 'timeZone' | 'shiftStartTimes'>;

export interface Shift {
  kind: 'day' | 'evening' | 'night';
  startAt: Instant;
  /** Exclusive. */
  endAt: Instant;
}

function getShiftKind(startTime: LocalTime): Shift['kind'] {
  if (startTime < '04:00' || startTime >= '18:00') return 'night';
  return startTime < '13:00' ? 'day' : 'evening';
}

/** Returns the shift that contains `instant`. After midnight that is a shift of the previous date. */
export function getShift(plant: ShiftCalendar, instant: Instant): Shift {
  const today = toLocalDate(instant, plant.timeZone);
  const starts = [addDays(today, -1), today, addDays(today, 1)].flatMap((date) =>
    plant.shiftStartTimes.map((time) => ({ time, at: toInstant({ date, time }, plant.timeZone) })),
  );
  const start = starts.findLast(({ at }) => at <= instant);
  const end = starts.find(({ at }) => at > instant);
  if (!start || !end) throw new Error(`shiftStartTimes [${plant.shiftStartTimes.join()}] has no shift at ${instant}`);
  return { kind: getShiftKind(start.time), startAt: start.at, endAt: end.at };
}
