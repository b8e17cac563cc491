import {
  CHECKPOINT_KINDS,
  FREQUENCIES,
  INTERVAL_HOURS,
  type Frequency,
} from '@plant-safety/domain/routes/route-schema';
import { createChoiceParser, listTranslations } from '../tables/cell-parsers';
import type { ImportColumns } from '../tables/header-matcher';
import { AREA_COLUMN, EQUIPMENT_COLUMN } from './shared-columns';

export const ROUTE_COLUMNS = {
  route: { getHeader: (t) => t('routes.name'), aliases: ['巡检路线', '路线'], isRequired: true },
  area: AREA_COLUMN,
  frequency: { getHeader: (t) => t('routes.frequency'), aliases: ['频次', '巡检周期', '频率'], isRequired: true },
  intervalHours: { getHeader: (t) => t('imports.columns.intervalHours'), aliases: ['间隔小时'] },
  dueTime: { getHeader: (t) => t('routes.dueTime'), aliases: [] },
  dueWeekday: { getHeader: (t) => t('routes.dueWeekday'), aliases: ['Weekday', '星期'] },
  assignees: { getHeader: (t) => t('routes.assignees'), aliases: ['Inspector', '巡检人'] },
  checkpoint: {
    getHeader: (t) => t('routes.checkpoint.name'),
    aliases: ['Checkpoint name', '检查项目', '巡检内容', '检查点名称', '检查点', '巡检点'],
    isRequired: true,
  },
  kind: { getHeader: (t) => t('routes.checkpoint.kind'), aliases: ['Checkpoint type', '检查类型'] },
  unit: { getHeader: (t) => t('routes.checkpoint.unit'), aliases: ['Units', '计量单位'] },
  min: { getHeader: (t) => t('routes.checkpoint.min'), aliases: ['Minimum', 'Lower limit', 'Low limit', '最小值'] },
  max: { getHeader: (t) => t('routes.checkpoint.max'), aliases: ['Maximum', 'Upper limit', 'High limit', '最大值'] },
  equipment: EQUIPMENT_COLUMN,
  riskPoint: { getHeader: (t) => t('riskPoints.riskPoint'), aliases: ['关联风险点'] },
  qrCode: { getHeader: (t) => t('routes.checkpoint.qrCode'), aliases: ['二维码'] },
} satisfies ImportColumns;

export type RouteColumn = keyof typeof ROUTE_COLUMNS;

const FREQUENCY_ALIASES = {
  interval: [],
  shift: ['Per shift', '每班一次'],
  daily: ['Every day', '每日', '每天一次', '每日一次'],
  weekly: ['Every week', '每周一次'],
};
const KIND_ALIASES = { numeric: ['Number', '数值'], boolean: ['Check', 'Yes / No', '是 / 否', '判断'] };
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const parseIntervalHours = createChoiceParser(INTERVAL_HOURS, (hours) => [`${hours} h`, `${hours} 小时`]);

/** Reads the interval from a frequency such as `Every 2 h`. A bare number could also be a count per day. */
export function parseFrequencyInterval(text: string): ReturnType<typeof parseIntervalHours> {
  if (/^(hourly|every hour|每小时(一次)?)$/i.test(text)) return 1;
  const hoursText = /^(?:every|每)?\s*(\d)\s*(?:h|hours?|小时(?:一次)?)$/i.exec(text.normalize('NFKC'))?.[1];
  return hoursText === undefined ? undefined : parseIntervalHours(hoursText);
}

const parseFrequencyName = createChoiceParser(FREQUENCIES, (frequency) => [
  ...listTranslations((t) => t(`routes.frequencies.${frequency}`)),
  ...FREQUENCY_ALIASES[frequency],
]);

export function parseFrequency(text: string): Frequency | undefined {
  return parseFrequencyInterval(text) ? 'interval' : parseFrequencyName(text);
}

export const parseWeekday = createChoiceParser(WEEKDAYS, (weekday) =>
  listTranslations((t) => t('routes.weekdayNames'))
    .flatMap((names) => names.split(' ')[weekday - 1] ?? [])
    .flatMap((name) => [name, name.slice(0, 3), name.replace('周', '星期')]),
);

export const parseCheckpointKind = createChoiceParser(CHECKPOINT_KINDS, (kind) => [
  ...listTranslations((t) => t(`routes.checkpoint.kinds.${kind}`)),
  ...KIND_ALIASES[kind],
]);
