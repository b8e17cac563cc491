import {
  gasTestInputSchema,
  MAX_SAMPLE_AGE_MINUTES,
  type Gas,
  type GasTestInput,
  type LelClass,
  type ToxicGas,
} from '@plant-safety/domain/permits/gas-test-schema';
import { isPassingGasTest, listMissingGases, type GasTestScope } from '@plant-safety/domain/permits/gas-test-status';
import { createIssueOptions } from '@plant-safety/domain/records/field-schemas';
import { compareInstants, getDurationMs, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import { toNumberInput } from '../../../ui/forms/text-field';

export interface GasTestValues {
  lelClass: LelClass | null;
  flammablePct: string;
  oxygenPct: string;
  toxicReadings: { gas: ToxicGas; ppm: string }[];
  /** Null is the default point. Empty text is a point that is not chosen or named yet. */
  samplePoint: string | null;
  isNewPoint: boolean;
  /** The sample's age at `getOldestEntryTime`. */
  sampleAgeMinutes: number;
  /** When each reading was typed. The sample keeps ageing while the form is open or stored as a draft. */
  entryTimes: Partial<Record<Gas, Instant>>;
}

export function listSamplePoints(scopes: GasTestScope[]): (string | null)[] {
  const points = new Set(scopes.flatMap(({ gasTests }) => gasTests.map(({ samplePoint }) => samplePoint)));
  return points.size > 0 ? [...points] : [null];
}

/** Hot work needs only the flammable reading, unless an earlier test had more. */
export function hasFullAnalysis(scopes: GasTestScope[]): boolean {
  return scopes.some(
    ({ type, gasTests }) =>
      type !== 'hot_work' || gasTests.some((test) => test.oxygenPct !== null || test.toxicReadings.length > 0),
  );
}

/** Offers the toxic gases of the earlier tests. No reading is pre-filled, nor a sample point when there are several. */
export function getDefaultGasTestValues(scopes: GasTestScope[]): GasTestValues {
  const testedGases = scopes.flatMap(({ gasTests }) =>
    gasTests.flatMap((test) => test.toxicReadings.map(({ gas }) => gas)),
  );
  const toxicGases: ToxicGas[] = testedGases.length > 0 ? [...new Set(testedGases)] : ['hydrogen_sulfide'];
  const [firstPoint = null, ...otherPoints] = listSamplePoints(scopes);
  return {
    lelClass: null,
    flammablePct: '',
    oxygenPct: '',
    toxicReadings: toxicGases.map((gas) => ({ gas, ppm: '' })),
    samplePoint: otherPoints.length > 0 ? '' : firstPoint,
    isNewPoint: false,
    sampleAgeMinutes: 0,
    entryTimes: {},
  };
}

export function hasOxygenOrToxicReading({ oxygenPct, toxicReadings }: GasTestValues): boolean {
  return [oxygenPct, ...toxicReadings.map(({ ppm }) => ppm)].some((text) => text.trim() !== '');
}

export function hasGasReading(values: GasTestValues): boolean {
  return values.flammablePct.trim() !== '' || hasOxygenOrToxicReading(values);
}

export function setGasReading(values: GasTestValues, gas: Gas, text: string, now: Instant): GasTestValues {
  const entryTimes = { ...values.entryTimes, [gas]: text.trim() === '' ? undefined : now };
  if (gas === 'flammable') return { ...values, entryTimes, flammablePct: text };
  if (gas === 'oxygen') return { ...values, entryTimes, oxygenPct: text };
  const toxicReadings = values.toxicReadings.map((reading) => (reading.gas === gas ? { gas, ppm: text } : reading));
  return { ...values, entryTimes, toxicReadings };
}

/** The oldest reading dates the test, so that retyping one reading does not renew the others. */
export function getOldestEntryTime({ entryTimes }: GasTestValues, now: Instant): Instant {
  const times = Object.values(entryTimes).filter((time) => time !== undefined);
  return times.sort(compareInstants)[0] ?? now;
}

export function toGasTestInput(values: GasTestValues, now: Instant): object {
  const elapsedMinutes = Math.max(0, Math.round(getDurationMs(getOldestEntryTime(values, now), now) / MINUTE_MS));
  return {
    lelClass: values.lelClass,
    flammablePct: toNumberInput(values.flammablePct),
    oxygenPct: toNumberInput(values.oxygenPct),
    toxicReadings: values.toxicReadings
      .map(({ gas, ppm }) => ({ gas, ppm: toNumberInput(ppm) }))
      .filter(({ ppm }) => ppm !== undefined),
    samplePoint: values.samplePoint,
    sampleAgeMinutes: Math.min(values.sampleAgeMinutes + elapsedMinutes, MAX_SAMPLE_AGE_MINUTES),
    includeLinked: true,
  };
}

/** A passing test must be complete. A failing one is accepted as it is, so that nothing delays the alert. */
export function createGasTestFormSchema(scopes: GasTestScope[]): typeof gasTestInputSchema {
  function listOmittedGases(input: GasTestInput): string[] {
    if (!scopes.every((scope) => isPassingGasTest(scope, input))) return [];
    return scopes.flatMap((scope) => listMissingGases(scope, input));
  }

  return gasTestInputSchema
    .refine(
      (input) => !listOmittedGases(input).includes('oxygen'),
      createIssueOptions('gas_test_incomplete', 'oxygenPct is required', ['oxygenPct']),
    )
    .refine(
      (input) => listOmittedGases(input).every((gas) => gas === 'oxygen'),
      createIssueOptions('toxic_gas_required', 'toxicReadings lacks a required gas', ['toxicReadings']),
    );
}
