import { addDays, type LocalDate } from '../time/plant-time';

/** Both dates are inclusive. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

function getMonthStart(today: LocalDate, monthOffset: number): LocalDate {
  const date = new Date(today);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return date.toISOString().slice(0, 10);
}

/** A `monthOffset` of 0 is the month of `today`, and -1 the previous one. */
export function getMonthPeriod(today: LocalDate, monthOffset: number): Period {
  return { from: getMonthStart(today, monthOffset), to: addDays(getMonthStart(today, monthOffset + 1), -1) };
}

export function getYearPeriod(today: LocalDate, yearOffset: number): Period {
  const year = new Date(today).getUTCFullYear() + yearOffset;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}
