import { isAbnormal, isDrifting } from '../rounds/reading-limits';
import type { Round, Trend } from '../rounds/round-schema';
import { getLatestResults, listReadings } from '../rounds/round-status';
import { compareInstants } from '../time/instant';
import type { Parameter } from './process-card-schema';

/** Judges the readings against the parameter's current range, whatever range their results copied. */
export function createParameterTrend(parameter: Parameter, points: Trend['points']): Trend {
  const { id, name, unit, min, max } = parameter;
  const readings = points.map(({ value }) => value);
  const abnormal = isAbnormal(readings.at(-1) ?? null, parameter);
  return { id, name, unit, min, max, abnormal, drifting: isDrifting(readings, parameter), points };
}

/** The parameter's readings in `rounds` that count and have its current unit, in time order. */
export function listParameterReadings(rounds: Round[], parameter: Parameter): Trend['points'] {
  const results = rounds
    .filter((round) => round.results.some(({ parameterId }) => parameterId === parameter.id))
    .flatMap((round) => [...getLatestResults(round).values()])
    .filter(({ parameterId }) => parameterId === parameter.id)
    .sort((first, second) => compareInstants(first.at, second.at));
  return listReadings(results, parameter.unit);
}
