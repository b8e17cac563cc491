import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { useTranslate } from '../../session/use-account';
import { useTimeFormatter } from '../../session/use-time-formatter';

/** "Today" or "11 Dec". Three labels with a year do not fit on a small phone. */
export function useAxisDateFormatter(): (date: LocalDate) => string {
  const t = useTranslate();
  const { today } = useTimeFormatter();
  return (date) => {
    if (date === today) return t('time.today');
    const [, month = 0, day = 0] = date.split('-').map(Number);
    return t('time.date', { day, month: t('time.monthNames').split(' ')[month - 1] ?? month });
  };
}
