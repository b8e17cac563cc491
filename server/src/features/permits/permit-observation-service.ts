import type { GasTestInput } from '@plant-safety/domain/permits/gas-test-schema';
import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import type { EntryInput } from '@plant-safety/domain/permits/permit-inputs';
import * as observations from '@plant-safety/domain/permits/permit-observations';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState } from '@plant-safety/domain/permits/permit-status';
import type { RequestContext } from '../../database/transaction-context';
import { updatePermitGroup } from './permit-group-writes';
import { notifyIfOccupied, notifyStopWork } from './permit-notifications';

export async function recordGasTest(context: RequestContext, permitId: string, input: GasTestInput): Promise<Permit> {
  const testedGroup = await updatePermitGroup(context.transaction, permitId, (group) =>
    observations.recordGasTest(group, input, context),
  );
  const { permit, linkedPermit, previousGroup } = testedGroup;
  // The permits of a pair can have different flammable limits, so the test can fail on either.
  const hasFailed = listGroupPermits(testedGroup)
    .flatMap(({ gasTests }) => gasTests)
    .some(({ id, passed }) => id === context.commandId && !passed);
  // A passing test also suspends work when it lowers the flammable limit below another point's reading.
  const hasSuspended =
    permit.state !== previousGroup.permit.state || linkedPermit?.state !== previousGroup.linkedPermit?.state;
  if (hasFailed || hasSuspended) await notifyStopWork(context, testedGroup, 'gasTestFailed');
  return permit;
}

export async function recordEntry(context: RequestContext, permitId: string, input: EntryInput): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, (group) => ({
    ...group,
    permit: observations.recordEntry(group.permit, input, context),
  }));
  const isActive = getEffectiveState(permit, context.now) === 'active';
  if (input.direction === 'in' && !isActive) await notifyIfOccupied(context, permit);
  return permit;
}
