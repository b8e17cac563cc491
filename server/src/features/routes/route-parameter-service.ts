import { isDeepStrictEqual } from 'node:util';
import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import {
  linkCheckpoint,
  listActiveParameters,
  unlinkCheckpoint,
} from '@plant-safety/domain/process-cards/parameter-links';
import type { ParameterChange } from '@plant-safety/domain/process-cards/process-card-schema';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { reviseRoute } from '@plant-safety/domain/routes/route-transitions';
import type { Transaction } from '../../database/tables';
import { listParameterCardsForUpdate } from '../process-cards/process-card-repository';
import { insertRouteVersion, listRoutesForUpdate } from './route-repository';

/**
 * Replaces the limits of each checkpoint that names a parameter. The cards stay locked, so a concurrent revision
 * either precedes this read or finds the saved route. Call it before locking the route.
 */
export async function resolveParameterLimits(
  transaction: Transaction,
  checkpoints: Checkpoint[],
): Promise<Checkpoint[]> {
  const parameterIds = checkpoints.flatMap(({ parameterId }) => parameterId ?? []);
  const parameters = (await listParameterCardsForUpdate(transaction, parameterIds)).flatMap(listActiveParameters);
  return checkpoints.map((checkpoint) => {
    const { parameterId } = checkpoint;
    if (parameterId === null) return checkpoint;
    const parameter = parameters.find(({ id }) => id === parameterId);
    if (parameter) return linkCheckpoint(checkpoint, parameter);
    throw new ValidationError(
      'unknown_parameter',
      `no active process card has parameter ${parameterId}`,
      'checkpoints',
    );
  });
}

/** Creates a version of each route whose checkpoints `changes` affect. The caller has locked the card. */
export async function reviseLinkedRoutes(transaction: Transaction, changes: ParameterChange[]): Promise<void> {
  function applyChange(checkpoint: Checkpoint): Checkpoint {
    const change = changes.find(({ parameter }) => parameter.id === checkpoint.parameterId);
    if (!change) return checkpoint;
    return change.kind === 'removed' ? unlinkCheckpoint(checkpoint) : linkCheckpoint(checkpoint, change.parameter);
  }

  for (const route of await listRoutesForUpdate(transaction)) {
    const checkpoints = route.checkpoints.map(applyChange);
    if (isDeepStrictEqual(checkpoints, route.checkpoints)) continue;
    await insertRouteVersion(transaction, reviseRoute(route, {}, checkpoints));
  }
}
