import { randomUUID } from 'node:crypto';

/** Without `equipmentId`, the order is on new equipment. */
export async function createWorkOrder(plant, { requester = plant.admin, ...overrides } = {}) {
  const equipmentId = overrides.equipmentId ?? (await plant.addEquipment({ tag: `P-${randomUUID().slice(0, 8)}` })).id;
  return requester.post('/work-orders', { title: 'Replace seal', priority: 'normal', ...overrides, equipmentId });
}

export async function createAssignedWorkOrder(plant, { assignee = plant.worker, ...overrides } = {}) {
  const workOrder = await createWorkOrder(plant, overrides);
  return plant.admin.post(`/work-orders/${workOrder.id}/assign`, { assigneeId: assignee.id });
}

export async function createStartedWorkOrder(plant, { assignee = plant.worker, ...overrides } = {}) {
  const workOrder = await createAssignedWorkOrder(plant, { assignee, ...overrides });
  return assignee.post(`/work-orders/${workOrder.id}/start`);
}

export async function createCompletedWorkOrder(plant, { assignee = plant.worker, ...overrides } = {}) {
  const workOrder = await createStartedWorkOrder(plant, { assignee, ...overrides });
  return assignee.post(`/work-orders/${workOrder.id}/complete`, { note: 'New seal fitted' });
}

export function verifyWorkOrder(plant, workOrder, overrides = {}) {
  return plant.admin.post(`/work-orders/${workOrder.id}/verify`, { accepted: true, ...overrides });
}

export async function getEquipmentStatus(plant, equipmentId) {
  const equipment = await plant.admin.get(`/equipment/${equipmentId}`);
  return equipment.status;
}
