import { addDays, type LocalDate } from '../time/plant-time';

// Official days off in mainland China, from NateScarlet/holiday-cn (MIT).
const CHINA_HOLIDAYS = [
  { firstDate: '2027-01-01', dayCount: 3 },
  { firstDate: '2027-02-05', dayCount: 9 },
  { firstDate: '2027-04-03', dayCount: 3 },
  { firstDate: '2027-05-01', dayCount: 5 },
  { firstDate: '2027-06-09', dayCount: 1 },
  { firstDate: '2027-09-15', dayCount: 1 },
  { firstDate: '2027-10-01', dayCount: 7 },
];

export function listInitialHolidayDates(timeZone: string): LocalDate[] {
  if (timeZone !== 'Asia/Shanghai') return [];
  return CHINA_HOLIDAYS.flatMap(({ firstDate, dayCount }) =>
    Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex)),
  );
}
