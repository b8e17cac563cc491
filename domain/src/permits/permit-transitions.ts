import { ConflictError } from '../errors/domain-errors';
import { getCaptureTime, type ActionContext } from '../records/action-context';
import { appendEvent, appendJobEvent } from '../records/history-event';
import { assertAllowed } from '../records/record-assertions';
import type { Instant } from '../time/instant';
import { mapGroupPermits, type PermitGroup } from './permit-group';
import type { PermitNote, PermitStart, PermitSuspension } from './permit-inputs';
import { assertEffectiveState, assertRequester, isRequesterOrSupervisor } from './permit-permissions';
import type { Permit } from './permit-schema';
import { getEffectiveState, isPermitUnclosed, listOccupants, needsCloseOut, STARTED_STATES } from './permit-status';
import { assertNoBlockers, listStartBlockers, type StartFacts } from './start-blockers';

export function startPermit(group: PermitGroup, input: PermitStart, context: ActionContext & StartFacts): PermitGroup {
  const { id, startedAt } = group.permit;
  assertRequester(context.actor, group.permit, 'start');
  if (startedAt !== null) throw new ConflictError('invalid_state', `permit ${id} already started at ${startedAt}`);
  const blockers = listStartBlockers(group, context);
  // GB 30871-2022 4.4.
  if (!input.briefingConfirmed) blockers.push({ code: 'briefing_unconfirmed', permitId: id });
  assertNoBlockers(blockers);
  return mapGroupPermits(group, (permit) => ({
    ...permit,
    state: 'active',
    startedAt: context.now,
    history: appendEvent(permit.history, 'started', context),
  }));
}

function precedesEndOfWork({ startedAt, endAt, closedAt }: Permit, time: Instant): boolean {
  return startedAt !== null && time < endAt && (closedAt === null || time < closedAt);
}

/**
 * Also accepted while suspended, so that a second person's reason is recorded and needs its own release.
 * A queued suspension that arrives after the work has ended is stored in the history only.
 */
export function suspendPermit(group: PermitGroup, input: PermitSuspension, context: ActionContext): PermitGroup {
  const { actor, now } = context;
  if (!precedesEndOfWork(group.permit, getCaptureTime(input, now))) {
    assertEffectiveState(group.permit, STARTED_STATES, now);
  }
  return mapGroupPermits(group, (permit) => {
    const history = appendEvent(permit.history, 'suspended', context, input);
    if (!STARTED_STATES.includes(getEffectiveState(permit, now))) {
      return permit === group.permit ? { ...permit, history } : permit;
    }
    const needsRelease = permit.needsRelease || actor.id !== permit.requesterId;
    return { ...permit, state: 'suspended', needsRelease, history };
  });
}

export function resumePermit(group: PermitGroup, input: PermitNote, context: ActionContext & StartFacts): PermitGroup {
  assertRequester(context.actor, group.permit, 'resume');
  assertEffectiveState(group.permit, ['suspended'], context.now);
  assertNoBlockers(listStartBlockers(group, context));
  return mapGroupPermits(group, (permit) => {
    if (permit.state !== 'suspended') return permit;
    return { ...permit, state: 'active', history: appendEvent(permit.history, 'resumed', context, input) };
  });
}

/** The error code that prevents a close or close-out, or null. */
export function findCloseBlocker(
  { permit, linkedPermit }: PermitGroup,
  now: Instant,
): 'space_occupied' | 'hot_work_unclosed' | null {
  // GB 30871-2022 6.8.
  if (listOccupants(permit).length > 0) return 'space_occupied';
  const hasUnclosedHotWork = linkedPermit?.type === 'hot_work' && isPermitUnclosed(linkedPermit, now);
  return hasUnclosedHotWork ? 'hot_work_unclosed' : null;
}

/** Closes started work. After `endAt` it records the close-out, and the state is `expired`. */
export function closePermit(group: PermitGroup, input: PermitNote, context: ActionContext): PermitGroup {
  const { permit } = group;
  const { actor, now } = context;
  assertAllowed(isRequesterOrSupervisor(actor, permit), actor, `close permit ${permit.id}`);
  const isCloseOut = needsCloseOut(permit, now);
  if (!isCloseOut) assertEffectiveState(permit, STARTED_STATES, now);
  const blockerCode = findCloseBlocker(group, now);
  if (blockerCode) throw new ConflictError(blockerCode, `permit ${permit.id} cannot close: ${blockerCode}`);
  return {
    ...group,
    permit: {
      ...permit,
      state: isCloseOut ? 'expired' : 'closed',
      needsRelease: false,
      closedOutAt: isCloseOut ? now : null,
      closedAt: now,
      history: appendEvent(permit.history, isCloseOut ? 'closed_out' : 'closed', context, input),
    },
  };
}

export function expirePermit(permit: Permit, context: Omit<ActionContext, 'actor'>): Permit {
  return {
    ...permit,
    state: 'expired',
    needsRelease: false,
    closedAt: permit.startedAt === null ? context.now : null,
    history: appendJobEvent(permit.history, 'expired', context),
  };
}
