import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import { NotFoundError } from '@plant-safety/domain/errors/domain-errors';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { queuedInputSchema } from '@plant-safety/domain/records/field-schemas';
import {
  workOrderCompletionSchema,
  workOrderEntryInputSchema,
  workOrderInputSchema,
} from '@plant-safety/domain/work-orders/work-order-schema';
import {
  completeWorkOrder,
  createWorkOrder,
  logWorkOrderEntry,
  startWorkOrder,
} from '@plant-safety/domain/work-orders/work-order-transitions';
import { getTable } from '../../store/record-tables';
import { defineCreateCommand, defineUpdateCommand, type CommandContext } from '../../sync/command-definition';

function getEquipment({ records }: CommandContext, equipmentId: string): Equipment {
  const equipment = getTable(records, 'equipment').get(equipmentId);
  if (!equipment) throw new NotFoundError('equipment', equipmentId);
  return equipment;
}

function findHazard({ records }: CommandContext, hazardId: string | null | undefined): Hazard | null {
  return hazardId ? (getTable(records, 'hazard').get(hazardId) ?? null) : null;
}

export const workOrderCommands = {
  create: defineCreateCommand({
    recordType: 'work_order',
    labelKey: 'workOrders.create',
    inputSchema: workOrderInputSchema,
    createRecord: (input, context) =>
      createWorkOrder(input, context, {
        equipment: getEquipment(context, input.equipmentId),
        hazard: findHazard(context, input.hazardId),
      }),
  }),
  start: defineUpdateCommand({
    recordType: 'work_order',
    action: 'start',
    labelKey: 'workOrders.work.start',
    inputSchema: queuedInputSchema,
    updateRecord: (workOrder, input, context) =>
      startWorkOrder(workOrder, input, context, {
        users: [...getTable(context.records, 'user').values()],
        hazard: findHazard(context, workOrder.hazardId),
      }),
    getAppendedRows: (workOrder) => workOrder.history,
    listSideEffects: ({ equipmentId }, context) => [
      {
        recordType: 'equipment',
        recordId: equipmentId,
        record: { ...getEquipment(context, equipmentId), status: 'under_repair' },
      },
    ],
  }),
  logEntry: defineUpdateCommand({
    recordType: 'work_order',
    action: 'entries',
    labelKey: 'workOrders.work.log',
    inputSchema: workOrderEntryInputSchema,
    updateRecord: logWorkOrderEntry,
    getAppendedRows: (workOrder) => workOrder.entries,
  }),
  complete: defineUpdateCommand({
    recordType: 'work_order',
    action: 'complete',
    labelKey: 'workOrders.work.complete',
    inputSchema: workOrderCompletionSchema,
    updateRecord: completeWorkOrder,
    getAppendedRows: (workOrder) => workOrder.history,
  }),
};
