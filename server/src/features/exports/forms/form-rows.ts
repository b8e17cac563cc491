import type { HistoryEvent } from '@plant-safety/domain/records/history-event';
import type { Instant } from '@plant-safety/domain/time/instant';
import { toLocalDateTime } from '@plant-safety/domain/time/plant-time';
import type { MessageKey } from '@plant-safety/locales/translator';
import type { ExportContext } from '../export-context';
import { GRID_COLUMN_COUNT, type FormCell, type FormRow, type TableSection } from './form-types';

type Field = [label: string, value: string | null];

interface FormColumn<Item> {
  header: string;
  span: number;
  getText(item: Item, index: number): string | null;
  getVariant?(item: Item): FormCell['variant'];
}

/** A blank cell could be filled in by hand after printing. */
const EMPTY_VALUE = '–';
const LABEL_SPAN = 4;
/** The span that fits `formatTimestamp` on one line. */
export const TIME_SPAN = 4;

/** `YYYY-MM-DD HH:mm`. A printed date is never relative and always has its year. */
export function formatTimestamp(instant: Instant | null | undefined, timeZone: string): string {
  if (!instant) return '';
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${date} ${time}`;
}

export function buildFieldRow(...fields: Field[]): FormRow {
  return fields.flatMap(([label, value]): FormRow => [
    { text: label, span: LABEL_SPAN, variant: 'label' },
    { text: value || EMPTY_VALUE, span: GRID_COLUMN_COUNT / fields.length - LABEL_SPAN },
  ]);
}

/** One row for each field that has a value. */
export function buildOptionalFieldRows(...fields: Field[]): FormRow[] {
  return fields.filter(([, value]) => value).map((field) => buildFieldRow(field));
}

export function buildLocationRow(
  { areaId, equipmentId }: { areaId: string; equipmentId: string | null },
  { t, getAreaName, getEquipmentTag, getEquipmentName }: ExportContext,
): FormRow {
  return buildFieldRow(
    [t('areas.area'), getAreaName(areaId)],
    [t('equipment.title'), equipmentId && `${getEquipmentTag(equipmentId)} ${getEquipmentName(equipmentId)}`],
  );
}

/** Without `emptyText`, a section that has no items is not printed. */
export function buildListSection<Item>(
  { title, emptyText }: { title: string; emptyText?: string },
  items: Item[],
  columns: FormColumn<Item>[],
): TableSection {
  const header = columns.map(({ header, span }): FormCell => ({ text: header, span, variant: 'label' }));
  if (items.length === 0 && emptyText) return { title, header, rows: [[{ text: emptyText, span: GRID_COLUMN_COUNT }]] };
  const rows = items.map((item, index) =>
    columns.map(({ span, getText, getVariant }) => ({
      text: getText(item, index) || EMPTY_VALUE,
      span,
      variant: getVariant?.(item),
    })),
  );
  return { title, header, rows };
}

export function buildHistorySection<Action extends string>(
  history: HistoryEvent<Action>[],
  getMessageKey: (action: Action) => MessageKey,
  { t, timeZone, getUserName }: ExportContext,
): TableSection {
  function formatEvent({ action, userId, targetUserId }: HistoryEvent<Action>): string {
    return `${getUserName(userId)} ${t(getMessageKey(action), { target: getUserName(targetUserId) })}`.trim();
  }

  return buildListSection({ title: t('common.timeline') }, history, [
    { header: t('exports.fields.time'), span: TIME_SPAN, getText: ({ at }) => formatTimestamp(at, timeZone) },
    { header: t('exports.fields.event'), span: 11, getText: formatEvent },
    { header: t('common.note'), span: 9, getText: ({ note }) => note },
  ]);
}
