import type { Checkpoint } from '../routes/route-schema';
import { compareInstants, type Instant } from '../time/instant';
import type { Result, Round, RoundState, Trend } from './round-schema';

/** Reads `overdueAt` itself, so that an offline phone shows an overdue round on time. */
export function getRoundState(round: Round, now: Instant): RoundState {
  const isRunning = round.state === 'pending' || round.state === 'in_progress';
  return isRunning && round.overdueAt < now ? 'overdue' : round.state;
}

export function isRoundOpen(round: Round, now: Instant): boolean {
  return round.state !== 'done' && round.state !== 'cancelled' && round.opensAt <= now;
}

export function isRoundLate({ completedAt, overdueAt }: Round): boolean {
  return completedAt !== null && completedAt > overdueAt;
}

/** The result that counts for each checkpoint id. */
export function getLatestResults(round: Round): Map<string, Result> {
  return new Map(round.results.map((result) => [result.checkpointId, result]));
}

/** True when `result` only adds photos or a note to its author's `earlierResult`. */
export function isAmendment(result: Result, earlierResult: Result | undefined): boolean {
  const comparedFields = ['userId', 'value', 'skipReason', 'abnormal'] as const;
  return comparedFields.every((field) => result[field] === earlierResult?.[field]);
}

export function listEmptyCheckpoints(round: Round, checkpoints: Checkpoint[]): Checkpoint[] {
  const latestResults = getLatestResults(round);
  return checkpoints.filter(({ id }) => !latestResults.has(id));
}

/** Of the checkpoints that share `qrCode`, the first without a result, else the first. */
export function findCheckpointByCode(round: Round, checkpoints: Checkpoint[], qrCode: string): Checkpoint | undefined {
  const matchingCheckpoints = checkpoints.filter((checkpoint) => checkpoint.qrCode === qrCode);
  return listEmptyCheckpoints(round, matchingCheckpoints)[0] ?? matchingCheckpoints[0];
}

/** The open rounds with only the latest overdue one of each route: started ones first, overdue ones last. */
export function listDueRounds(rounds: Round[], now: Instant): Round[] {
  const openRounds = rounds
    .filter((round) => isRoundOpen(round, now))
    .sort((first, second) => compareInstants(first.dueAt, second.dueAt));
  const currentRounds = openRounds.filter((round) => getRoundState(round, now) !== 'overdue');
  const overdueRounds = openRounds.filter((round) => getRoundState(round, now) === 'overdue');
  const dueRounds = [...currentRounds, ...new Map(overdueRounds.map((round) => [round.routeId, round])).values()];
  return [...dueRounds.filter((round) => round.startedAt), ...dueRounds.filter((round) => !round.startedAt)];
}

/** The checkpoint's results in `otherRounds` that count, in time order. */
export function listPreviousResults(otherRounds: Round[], checkpoint: Checkpoint): Result[] {
  return otherRounds
    .flatMap((round) => round.results.findLast(({ checkpointId }) => checkpointId === checkpoint.id) ?? [])
    .sort((first, second) => compareInstants(first.at, second.at));
}

/** The numeric values of the `results` that have `unit`. */
export function listReadings(results: Result[], unit: string | null): Trend['points'] {
  return results.flatMap(({ at, value, unit: resultUnit }) =>
    typeof value === 'number' && resultUnit === unit ? [{ at, value }] : [],
  );
}
