import type { PermitGroup } from '@plant-safety/domain/permits/permit-group';
import type { Transaction } from '../../database/tables';
import { getPermitGroupForUpdate } from './permit-repository';
import { savePermit } from './permit-writes';

export interface UpdatedPermitGroup extends PermitGroup {
  previousGroup: PermitGroup;
}

/** Locks a permit and its linked permit, applies `transition` to them and stores the result. */
export async function updatePermitGroup(
  transaction: Transaction,
  permitId: string,
  transition: (group: PermitGroup) => PermitGroup | Promise<PermitGroup>,
): Promise<UpdatedPermitGroup> {
  const previousGroup = await getPermitGroupForUpdate(transaction, permitId);
  const { permit, linkedPermit } = await transition(previousGroup);
  await savePermit(transaction, previousGroup.permit, permit);
  if (previousGroup.linkedPermit && linkedPermit)
    await savePermit(transaction, previousGroup.linkedPermit, linkedPermit);
  return { permit, linkedPermit, previousGroup };
}
