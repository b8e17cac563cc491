import type { Plant } from '@plant-safety/domain/plants/plant-schema';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { RequestContext } from '../../database/transaction-context';
import { getPlantForUpdate } from './plant-repository';

/** Serializes admin changes, so that two admins cannot remove each other at the same time. */
export function lockPlantAsAdmin({ transaction, actor, plantId }: RequestContext): Promise<Plant> {
  assertAllowed(canAdministerPlant(actor), actor, `administer plant ${plantId}`);
  return getPlantForUpdate(transaction, plantId);
}
