import { compareDeadlines, compareInstants } from '../time/instant';
import { countDays, toLocalDate, type LocalDate } from '../time/plant-time';
import type { TrainingRecord } from './training-record-schema';

/** A course is due again this many days before its pass expires. */
export const RENEWAL_DAY_COUNT = 30;

/** In descending urgency. */
export const TRAINING_STATES = ['expired', 'overdue', 'due', 'expiring', 'passed'] as const;

export type TrainingState = (typeof TRAINING_STATES)[number];

export interface TrainingStatus {
  state: TrainingState;
  /** The course's due date before the first pass, and the last valid day afterwards. */
  dueOn: LocalDate | null;
}

type Pass = Pick<TrainingRecord, 'validUntil'>;

function getPassState({ validUntil }: Pass, date: LocalDate): TrainingState {
  if (validUntil === null || countDays(date, validUntil) > RENEWAL_DAY_COUNT) return 'passed';
  return validUntil < date ? 'expired' : 'expiring';
}

export function getTrainingStatus(
  courseDueOn: LocalDate | null,
  lastPass: Pass | null,
  date: LocalDate,
): TrainingStatus {
  if (lastPass) return { state: getPassState(lastPass, date), dueOn: lastPass.validUntil };
  return { state: courseDueOn !== null && courseDueOn < date ? 'overdue' : 'due', dueOn: courseDueOn };
}

export function isTrainingDue({ state }: TrainingStatus): boolean {
  return state !== 'passed';
}

export function isTrainingOverdue({ state }: TrainingStatus): boolean {
  return state === 'overdue' || state === 'expired';
}

export function hasValidPass({ state }: TrainingStatus): boolean {
  return state === 'passed' || state === 'expiring';
}

/** Most urgent first: by state, then by date, with an absent date last. */
export function compareTrainingStatuses(first: TrainingStatus, second: TrainingStatus): number {
  const stateOrder = TRAINING_STATES.indexOf(first.state) - TRAINING_STATES.indexOf(second.state);
  return stateOrder || compareDeadlines(first.dueOn, second.dueOn);
}

/** Oldest first. */
function listPasses(records: readonly TrainingRecord[]): TrainingRecord[] {
  return records.filter(({ passed }) => passed).sort((first, second) => compareInstants(first.at, second.at));
}

/** `records` belong to one learner. A later failed attempt does not revoke a pass. */
export function findLastPass(records: readonly TrainingRecord[], courseId: string): TrainingRecord | null {
  return listPasses(records.filter((record) => record.courseId === courseId)).at(-1) ?? null;
}

/**
 * The class hours that one learner's `records` earn in the calendar year of `date`. A course counts once a year, and
 * again for each pass that renews an expiring or expired one.
 */
export function sumClassHours(records: readonly TrainingRecord[], date: LocalDate, timeZone: string): number {
  const year = date.slice(0, 4);
  const previousPassByCourseId = new Map<string, Pass>();
  let classHours = 0;
  for (const pass of listPasses(records)) {
    const passedOn = toLocalDate(pass.at, timeZone);
    if (!passedOn.startsWith(year)) continue;
    const previousPass = previousPassByCourseId.get(pass.courseId);
    if (!previousPass || getPassState(previousPass, passedOn) !== 'passed') classHours += pass.classHours;
    previousPassByCourseId.set(pass.courseId, pass);
  }
  return classHours;
}
