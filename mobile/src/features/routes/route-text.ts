import type { Schedule } from '@plant-safety/domain/routes/route-schedule';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { formatLimits } from '@plant-safety/locales/reading-formatter';
import type { Translate } from '@plant-safety/locales/translator';

/** Monday first. */
export function listWeekdayNames(t: Translate): string[] {
  return t('routes.weekdayNames').split(' ');
}

export function formatSchedule({ frequency, intervalHours, dueTime, dueWeekday }: Schedule, t: Translate): string {
  return t(`routes.schedules.${frequency}`, {
    hours: intervalHours,
    time: dueTime,
    weekday: listWeekdayNames(t)[dueWeekday - 1] ?? '',
  });
}

export function formatCheckpointRule(checkpoint: Checkpoint, t: Translate): string {
  return formatLimits(checkpoint, t) ?? t(`routes.checkpoint.kinds.${checkpoint.kind}`);
}
