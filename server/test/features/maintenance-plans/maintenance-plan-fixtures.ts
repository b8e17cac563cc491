/** The test clock starts on 2027-01-12, so the default plan is within its lead time. */
export async function createMaintenancePlan(plant, overrides = {}) {
  const equipmentId = overrides.equipmentId ?? (await plant.addEquipment()).id;
  const defaults = { title: 'Grease bearings', intervalDays: 30, nextDueOn: '2027-01-15' };
  return plant.admin.post('/maintenance-plans', { ...defaults, ...overrides, equipmentId });
}

/** Newest first. */
export async function listPlanOrders(plant, plan) {
  const { items } = await plant.admin.get(`/work-orders?maintenancePlanId=${plan.id}`);
  return items;
}
