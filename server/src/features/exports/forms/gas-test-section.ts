import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import {
  getStrictestLelClass,
  isWithinLimits,
  listGasReadings,
  type GasReading,
} from '@plant-safety/domain/permits/gas-limits';
import type { GasTest } from '@plant-safety/domain/permits/gas-test-schema';
import { requiresGasTest } from '@plant-safety/domain/permits/gas-test-status';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { Translate } from '@plant-safety/locales/translator';
import type { ExportContext } from '../export-context';
import { buildListSection, formatTimestamp, TIME_SPAN } from './form-rows';
import type { TableSection } from './form-types';

type GasTestRow = GasTest & Record<'flammable' | 'oxygen' | 'toxic', GasReading[]>;

/** Each test has the limits that decided its `passed`: a later test can lower the flammable limit. */
function listGasTestRows(tests: GasTest[]): GasTestRow[] {
  return tests.map((test, index) => {
    const readings = listGasReadings(test, getStrictestLelClass(tests.slice(0, index + 1)));
    return {
      ...test,
      flammable: readings.filter(({ gas }) => gas === 'flammable'),
      oxygen: readings.filter(({ gas }) => gas === 'oxygen'),
      toxic: readings.filter(({ unit }) => unit === 'ppm'),
    };
  });
}

/** An arrow marks a reading outside its limits. A no-break space keeps the limit on one line. */
function formatGasReading(reading: GasReading, t: Translate): string {
  const { gas, value, min, max, unit } = reading;
  const limits = min === 0 ? t('exports.form.maximum', { max }) : `${min}–${max}`;
  const arrow = value > max ? '▲' : '▼';
  const parts = [
    unit === 'ppm' && t(`permits.gases.${gas}`),
    formatDecimal(value),
    `(${limits})`.replaceAll(' ', '\u00a0'),
    !isWithinLimits(value, reading) && arrow,
  ];
  return parts.filter(Boolean).join(' ');
}

export function buildGasTestSection(permit: Permit, { t, timeZone, getUserName }: ExportContext): TableSection {
  const emptyText = requiresGasTest(permit.type) ? t('exports.form.noRecords') : undefined;
  const formatReadings = (readings: GasReading[]): string =>
    readings.map((reading) => formatGasReading(reading, t)).join('\n');
  return buildListSection({ title: t('exports.form.gasTests'), emptyText }, listGasTestRows(permit.gasTests), [
    { header: t('permits.gasTest.sampleAge'), span: TIME_SPAN, getText: ({ at }) => formatTimestamp(at, timeZone) },
    {
      header: t('permits.gasTest.samplePoint'),
      span: 3.1,
      getText: ({ samplePoint }) => samplePoint ?? t('permits.gasTest.defaultPoint'),
    },
    { header: t('exports.fields.flammablePct'), span: 3.3, getText: ({ flammable }) => formatReadings(flammable) },
    { header: t('exports.fields.oxygenPct'), span: 3.7, getText: ({ oxygen }) => formatReadings(oxygen) },
    { header: t('exports.fields.toxicPpm'), span: 4.9, getText: ({ toxic }) => formatReadings(toxic) },
    {
      header: t('exports.fields.result'),
      span: 2.1,
      getText: ({ passed }) => t(passed ? 'permits.gasTest.passed' : 'permits.gasTest.failed'),
      getVariant: ({ passed }) => (passed ? 'strong' : 'danger'),
    },
    { header: t('exports.fields.tester'), span: 2.9, getText: ({ testerId }) => getUserName(testerId) },
  ]);
}
