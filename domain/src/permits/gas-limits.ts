import type { Gas, GasTestInput, LelClass, ToxicGas } from './gas-test-schema';

// GB 30871-2022 5.3.2, in % by volume.
const FLAMMABLE_LIMITS_PCT: Record<LelClass, number> = { at_least_4: 0.5, below_4: 0.2 };

// GB 30871-2022 6.4, in % by volume.
const OXYGEN_RANGE_PCT = { min: 19.5, max: 21 };

// From the Ministry of Emergency Management's confined space manual (2020); see docs/standards.md for benzene.
const TOXIC_LIMITS_PPM: Record<ToxicGas, number> = {
  acetic_acid: 8,
  acetone: 186,
  ammonia: 42,
  benzene: 1.8,
  carbon_dioxide: 9834,
  carbon_disulfide: 3.1,
  carbon_monoxide: 25,
  chlorine: 0.3,
  formaldehyde: 0.4,
  hydrogen_bromide: 2.9,
  hydrogen_chloride: 4.9,
  hydrogen_cyanide: 0.8,
  hydrogen_sulfide: 7,
  nitric_oxide: 8,
  nitrogen_dioxide: 5.2,
  phosphine: 0.2,
  sulfur_dioxide: 3.7,
  toluene: 26,
  xylene: 22,
};

/** Both bounds are inclusive. */
export interface GasLimits {
  min: number;
  max: number;
  unit: '%' | 'ppm';
}

export interface GasReading extends GasLimits {
  gas: Gas;
  value: number;
}

type GasValues = Pick<GasTestInput, 'flammablePct' | 'oxygenPct' | 'toxicReadings'>;

/** Once a test names a gas with a lower explosive limit below 4 %, that class holds for the permit. */
export function getStrictestLelClass(tests: readonly { lelClass: LelClass }[]): LelClass {
  return tests.some(({ lelClass }) => lelClass === 'below_4') ? 'below_4' : 'at_least_4';
}

export function getGasLimits(gas: Gas, lelClass: LelClass): GasLimits {
  if (gas === 'flammable') return { min: 0, max: FLAMMABLE_LIMITS_PCT[lelClass], unit: '%' };
  if (gas === 'oxygen') return { ...OXYGEN_RANGE_PCT, unit: '%' };
  return { min: 0, max: TOXIC_LIMITS_PPM[gas], unit: 'ppm' };
}

export function isWithinLimits(value: number, { min, max }: GasLimits): boolean {
  return value >= min && value <= max;
}

export function listGasReadings(
  { flammablePct, oxygenPct, toxicReadings = [] }: GasValues,
  lelClass: LelClass,
): GasReading[] {
  const values: [Gas, number][] = [['flammable', flammablePct]];
  if (typeof oxygenPct === 'number') values.push(['oxygen', oxygenPct]);
  for (const { gas, ppm } of toxicReadings) values.push([gas, ppm]);
  return values.map(([gas, value]) => ({ gas, value, ...getGasLimits(gas, lelClass) }));
}

export function listFailedReadings(test: GasValues, lelClass: LelClass): GasReading[] {
  return listGasReadings(test, lelClass).filter((reading) => !isWithinLimits(reading.value, reading));
}
