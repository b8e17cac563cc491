export const DUE_AT = '2027-01-15T09:00:00.000Z';

export function buildHazardInput(plant, overrides = {}) {
  return { areaId: plant.area.id, title: 'Methanol drip at pump seal', grade: 'general', ...overrides };
}

export function reportHazard(plant, { reporter = plant.worker, ...overrides } = {}) {
  return reporter.post('/hazards', buildHazardInput(plant, overrides));
}

export async function createAssignedHazard(plant, { assignee = plant.worker, ...overrides } = {}) {
  const hazard = await reportHazard(plant, overrides);
  return plant.admin.post(`/hazards/${hazard.id}/assign`, {
    assigneeId: assignee.id,
    dueAt: DUE_AT,
    interimControl: 'Pump isolated',
  });
}

export async function createFixedHazard(plant, { assignee = plant.worker, ...overrides } = {}) {
  const hazard = await createAssignedHazard(plant, { assignee, ...overrides });
  await assignee.post(`/hazards/${hazard.id}/start`);
  return assignee.post(`/hazards/${hazard.id}/complete`, { note: 'New seal' });
}
