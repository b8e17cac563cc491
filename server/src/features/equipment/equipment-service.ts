import { canEditEquipment } from '@plant-safety/domain/equipment/equipment-permissions';
import type { Equipment, EquipmentInput, EquipmentUpdate } from '@plant-safety/domain/equipment/equipment-schema';
import * as transitions from '@plant-safety/domain/equipment/equipment-transitions';
import { archiveRecord } from '@plant-safety/domain/records/record-archival';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import {
  assertNoOpenOrders,
  assertStatusMatchesOrders,
} from '@plant-safety/domain/work-orders/equipment-repair-status';
import type { RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { archiveEquipmentPlans } from '../maintenance-plans/maintenance-plan-repository';
import { listOpenWorkOrders } from '../work-orders/work-order-repository';
import { getEquipmentForUpdate, insertEquipment, updateEquipmentRow } from './equipment-repository';

function assertCanEditEquipment({ actor }: RequestContext): void {
  assertAllowed(canEditEquipment(actor), actor, 'edit equipment');
}

export async function createEquipment(context: RequestContext, input: EquipmentInput): Promise<Equipment> {
  assertCanEditEquipment(context);
  const equipment = transitions.createEquipment(input, context);
  await assertNoArchivedReferences(context.transaction, [equipment]);
  await insertEquipment(context.transaction, equipment);
  return equipment;
}

export async function updateEquipment(
  context: RequestContext,
  equipmentId: string,
  input: EquipmentUpdate,
): Promise<Equipment> {
  assertCanEditEquipment(context);
  const previousEquipment = await getEquipmentForUpdate(context.transaction, equipmentId);
  const equipment = transitions.reviseEquipment(previousEquipment, input);
  if (input.status) {
    assertStatusMatchesOrders(input.status, await listOpenWorkOrders(context.transaction, { equipmentId }));
  }
  await assertNoArchivedReferences(context.transaction, [equipment], [previousEquipment]);
  await updateEquipmentRow(context.transaction, equipment);
  return equipment;
}

export async function archiveEquipment(context: RequestContext, equipmentId: string): Promise<Equipment> {
  assertCanEditEquipment(context);
  // Maintenance plans precede equipment in the lock order.
  await archiveEquipmentPlans(context.transaction, equipmentId, context.now);
  const previousEquipment = await getEquipmentForUpdate(context.transaction, equipmentId);
  assertNoOpenOrders(await listOpenWorkOrders(context.transaction, { equipmentId }));
  const equipment = archiveRecord(previousEquipment, context.now);
  await updateEquipmentRow(context.transaction, equipment);
  return equipment;
}
