import { ConflictError } from '../errors/domain-errors';
import { getCaptureTime, type ActionContext } from '../records/action-context';
import { appendEvent } from '../records/history-event';
import { addDuration, MINUTE_MS } from '../time/instant';
import type { GasTest, GasTestInput } from './gas-test-schema';
import { isPassingGasTest, listCurrentFailedReadings, listLatestGasTests } from './gas-test-status';
import { listGroupPermits, mapGroupPermits, type PermitGroup } from './permit-group';
import type { EntryInput } from './permit-inputs';
import type { Permit, PermitEntry } from './permit-schema';
import { getEffectiveState } from './permit-status';

function appendGasTest(permit: Permit, input: GasTestInput, { actor, now, commandId }: ActionContext): Permit {
  const test: GasTest = {
    id: commandId,
    testerId: actor.id,
    samplePoint: input.samplePoint ?? null,
    flammablePct: input.flammablePct,
    lelClass: input.lelClass,
    oxygenPct: input.oxygenPct ?? null,
    toxicReadings: input.toxicReadings ?? [],
    passed: isPassingGasTest(permit, input),
    // A client can make a sample older than the time of receipt, and never newer.
    at: addDuration(getCaptureTime(input, now), -(input.sampleAgeMinutes ?? 0) * MINUTE_MS),
    receivedAt: now,
  };
  const gasTests = [...permit.gasTests, test];
  const gasTestPct = Math.max(...listLatestGasTests(gasTests).map(({ flammablePct }) => flammablePct));
  return { ...permit, gasTests, gasTestPct };
}

/** Accepted in every state. A failed reading at any sample point suspends both permits of an active pair. */
export function recordGasTest(group: PermitGroup, input: GasTestInput, context: ActionContext): PermitGroup {
  // A queued test can arrive after the hot work has closed, and still concerns the confined space.
  const includesLinked = input.includeLinked || group.permit.state === 'closed';
  const testedGroup = mapGroupPermits(group, (permit) => {
    const isTested = permit === group.permit || (includesLinked && permit.state !== 'closed');
    return isTested ? appendGasTest(permit, input, context) : permit;
  });

  const activePermits = listGroupPermits(testedGroup).filter(
    (permit) => getEffectiveState(permit, context.now) === 'active',
  );
  if (activePermits.flatMap(listCurrentFailedReadings).length === 0) return testedGroup;
  return mapGroupPermits(testedGroup, (permit) => {
    if (!activePermits.includes(permit)) return permit;
    return { ...permit, state: 'suspended', history: appendEvent(permit.history, 'gas_test_failed', context, input) };
  });
}

/** Accepted in every state, because the log records what happened. */
export function recordEntry(permit: Permit, input: EntryInput, { actor, now, commandId }: ActionContext): Permit {
  if (permit.type !== 'confined_space') {
    throw new ConflictError('no_entry_log', `permit ${permit.id} has type ${permit.type}, expected confined_space`);
  }
  const entry: PermitEntry = {
    id: commandId,
    name: input.name,
    userId: input.userId ?? null,
    direction: input.direction,
    recorderId: actor.id,
    at: getCaptureTime(input, now),
    receivedAt: now,
  };
  return { ...permit, entries: [...permit.entries, entry] };
}
