import type { ActionContext } from '../records/action-context';
import { assertNotArchived } from '../records/record-archival';
import { assertCurrentVersion } from '../records/record-assertions';
import type { Equipment, EquipmentInput, EquipmentUpdate } from './equipment-schema';

export function createEquipment(input: EquipmentInput, context: ActionContext & { plantId: string }): Equipment {
  return {
    ...input,
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    status: input.status ?? 'running',
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
}

/** Returns the equipment's next version. */
export function reviseEquipment(equipment: Equipment, input: EquipmentUpdate): Equipment {
  assertNotArchived(equipment);
  assertCurrentVersion(equipment, input.version);
  return { ...equipment, ...input, version: equipment.version + 1 };
}
