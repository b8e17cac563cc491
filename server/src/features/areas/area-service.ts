import type { Area, AreaInput, AreaUpdate } from '@plant-safety/domain/areas/area-schema';
import { ConflictError } from '@plant-safety/domain/errors/domain-errors';
import { archiveRecord, assertNotArchived } from '@plant-safety/domain/records/record-archival';
import { assertAllowed, assertCurrentVersion } from '@plant-safety/domain/records/record-assertions';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { RequestContext } from '../../database/transaction-context';
import { deleteAreaMemberships, getAreaForUpdate, insertArea, isAreaInUse, updateAreaRow } from './area-repository';

function assertCanEditAreas({ actor }: RequestContext): void {
  assertAllowed(canAdministerPlant(actor), actor, 'edit areas');
}

export async function createArea(context: RequestContext, input: AreaInput): Promise<Area> {
  assertCanEditAreas(context);
  const { transaction, plantId, now, commandId } = context;
  const area = { id: input.id ?? commandId, plantId, name: input.name, version: 1, archivedAt: null, createdAt: now };
  await insertArea(transaction, area);
  return area;
}

export async function updateArea(context: RequestContext, areaId: string, input: AreaUpdate): Promise<Area> {
  assertCanEditAreas(context);
  const previousArea = await getAreaForUpdate(context.transaction, areaId);
  assertNotArchived(previousArea);
  assertCurrentVersion(previousArea, input.version);
  const area = { ...previousArea, ...input, version: previousArea.version + 1 };
  await updateAreaRow(context.transaction, area);
  return area;
}

export async function archiveArea(context: RequestContext, areaId: string): Promise<Area> {
  assertCanEditAreas(context);
  const { transaction, now } = context;
  const previousArea = await getAreaForUpdate(transaction, areaId);
  if (await isAreaInUse(transaction, areaId)) {
    throw new ConflictError('area_in_use', `active records reference area ${areaId}`);
  }
  const area = archiveRecord(previousArea, now);
  await updateAreaRow(transaction, area);
  await deleteAreaMemberships(transaction, areaId);
  return area;
}
