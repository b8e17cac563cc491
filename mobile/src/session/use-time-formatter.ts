import { createTimeFormatter, type TimeFormatter } from '@plant-safety/locales/time-formatter';
import { useMemo } from 'react';
import { useTranslate } from './use-account';
import { useNow } from './use-now';
import { usePlant } from './use-records';

/** Formats in the plant's time zone and the user's language. */
export function useTimeFormatter(): TimeFormatter {
  const t = useTranslate();
  const { timeZone } = usePlant();
  const now = useNow();
  return useMemo(() => createTimeFormatter(t, timeZone, now), [t, timeZone, now]);
}
