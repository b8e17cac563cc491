import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { gasTestInputSchema } from '@plant-safety/domain/permits/gas-test-schema';
import { workOrderEntryInputSchema } from '@plant-safety/domain/work-orders/work-order-schema';
import type { Translate } from '@plant-safety/locales/translator';
import type { OutboxCommand } from '../../store/plant-store';

const TITLE_FIELDS = ['number', 'title', 'name', 'routeName'];
const CONTENT_FIELDS = ['description', 'samplePoint', 'name', 'value', 'skipReason', 'note'];

function listFieldTexts(source: object, fieldNames: string[]): string[] {
  const values = new Map<string, unknown>(Object.entries(source));
  return fieldNames.flatMap((fieldName) => {
    const value = values.get(fieldName);
    return (typeof value === 'string' && value !== '') || typeof value === 'number' ? [String(value)] : [];
  });
}

/** Names the command's record. A rejected create has no record, so its body is the source. */
export function formatCommandTarget(command: OutboxCommand, record: object | undefined): string {
  return listFieldTexts(record ?? command.body, TITLE_FIELDS).join(' · ');
}

function listChoiceTexts(t: Translate, body: object): string[] {
  if ('direction' in body) return [t(body.direction === 'in' ? 'outbox.content.entered' : 'outbox.content.left')];
  if ('value' in body && typeof body.value === 'boolean')
    return [t(body.value ? 'outbox.content.ok' : 'outbox.content.abnormal')];
  return [];
}

function listWorkTexts(t: Translate, body: object): string[] {
  const { labourHours, parts = [] } = workOrderEntryInputSchema.safeParse(body).data ?? {};
  const labourTexts = labourHours ? [t('time.hours', { hours: formatDecimal(labourHours) })] : [];
  return [...labourTexts, ...parts.map(({ name, qty }) => `${name} × ${qty}`)];
}

function listGasTexts(t: Translate, body: object): string[] {
  const gasTest = gasTestInputSchema.safeParse(body).data;
  if (!gasTest) return [];
  const { flammablePct, oxygenPct = null, toxicReadings = [] } = gasTest;
  return [
    `${t('permits.gases.flammable')} ${formatDecimal(flammablePct)} %`,
    ...(oxygenPct === null ? [] : [`${t('permits.gases.oxygen')} ${formatDecimal(oxygenPct)} %`]),
    ...toxicReadings.map(({ gas, ppm }) => `${t(`permits.gases.${gas}`)} ${formatDecimal(ppm)} ppm`),
  ];
}

/** The text, choices and readings that the user entered. */
export function formatCommandContent(t: Translate, { body }: OutboxCommand): string {
  return [
    ...listChoiceTexts(t, body),
    ...listGasTexts(t, body),
    ...listWorkTexts(t, body),
    ...listFieldTexts(body, CONTENT_FIELDS),
  ].join(' · ');
}
