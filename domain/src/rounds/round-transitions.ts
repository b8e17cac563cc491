import { ConflictError, ValidationError } from '../errors/domain-errors';
import { getCaptureTime, type ActionContext } from '../records/action-context';
import { assertAllowed } from '../records/record-assertions';
import { GRACE_MS, type Period } from '../routes/route-schedule';
import type { Checkpoint, Route } from '../routes/route-schema';
import { addDuration, compareInstants, type Instant } from '../time/instant';
import { isAbnormal, isDrifting } from './reading-limits';
import { canRunRound } from './round-permissions';
import type { Result, ResultInput, Round, RoundSubmission } from './round-schema';
import { listEmptyCheckpoints } from './round-status';

export interface RoundContext extends ActionContext {
  /** With the checkpoints of the version that the inspector saw. */
  route: Route;
}

function assertCanRunRound(round: Round, capturedAt: Instant, { actor, route }: RoundContext): void {
  assertAllowed(canRunRound(actor, round, route), actor, `run round ${round.id}`);
  if (capturedAt < round.opensAt) {
    throw new ConflictError('round_not_open', `capture time ${capturedAt} precedes opensAt ${round.opensAt}`);
  }
}

export function createRound(id: string, route: Route, { opensAt, dueAt }: Period): Round {
  return {
    id,
    plantId: route.plantId,
    routeId: route.id,
    routeName: route.name,
    areaId: route.areaId,
    frequency: route.frequency,
    state: 'pending',
    opensAt,
    dueAt,
    overdueAt: addDuration(dueAt, GRACE_MS[route.frequency]),
    assigneeId: null,
    startedAt: null,
    completedAt: null,
    cancelledAt: null,
    results: [],
  };
}

export function getCheckpoint(route: Route, checkpointId: string): Checkpoint {
  const checkpoint = route.checkpoints.find(({ id }) => id === checkpointId);
  if (checkpoint) return checkpoint;
  throw new ValidationError(
    'unknown_checkpoint',
    `route ${route.id} has no checkpoint ${checkpointId}`,
    'checkpointId',
  );
}

/** `previousReadings` are the checkpoint's readings of earlier rounds, in time order. */
export function createResult(
  round: Round,
  input: ResultInput,
  context: RoundContext,
  previousReadings: number[],
): Result {
  const at = getCaptureTime(input, context.now);
  assertCanRunRound(round, at, context);
  const { id, name, kind, qrCode, ...linksAndLimits } = getCheckpoint(context.route, input.checkpointId);
  const value = input.value ?? null;
  if (value !== null && (typeof value === 'number') !== (kind === 'numeric')) {
    throw new ValidationError('invalid_input', `value ${value} does not match checkpoint kind ${kind}`, 'value');
  }
  return {
    id: context.commandId,
    roundId: round.id,
    checkpointId: id,
    checkpointName: name,
    ...linksAndLimits,
    value,
    skipReason: input.skipReason ?? null,
    abnormal: isAbnormal(value, linksAndLimits),
    drifting: typeof value === 'number' && isDrifting([...previousReadings, value], linksAndLimits),
    scanned: input.scanned,
    photoUrls: input.photoUrls ?? [],
    note: input.note || null,
    userId: context.actor.id,
    at,
    receivedAt: context.now,
  };
}

/** A result is accepted in every state. Only a pending round changes its state. */
export function appendResult(round: Round, result: Result): Round {
  return {
    ...round,
    state: round.state === 'pending' ? 'in_progress' : round.state,
    assigneeId: round.assigneeId ?? result.userId,
    startedAt: round.startedAt !== null && round.startedAt < result.at ? round.startedAt : result.at,
    results: [...round.results, result].sort((first, second) => compareInstants(first.at, second.at)),
  };
}

/** Two offline inspectors can both submit a round. The earlier capture time counts. */
export function submitRound(round: Round, input: RoundSubmission, context: RoundContext): Round {
  const capturedAt = getCaptureTime(input, context.now);
  assertCanRunRound(round, capturedAt, context);
  const checkpointIds = listEmptyCheckpoints(round, context.route.checkpoints).map(({ id }) => id);
  if (checkpointIds.length > 0) {
    throw new ConflictError('round_incomplete', `checkpoints [${checkpointIds.join(', ')}] have no result`, {
      checkpointIds,
    });
  }
  const completedAt = round.completedAt !== null && round.completedAt < capturedAt ? round.completedAt : capturedAt;
  return { ...round, state: 'done', completedAt };
}
