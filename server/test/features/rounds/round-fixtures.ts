export const TEMPERATURE_CHECKPOINT = {
  name: 'Jacket temperature',
  kind: 'numeric',
  unit: '°C',
  min: 60,
  max: 100,
  qrCode: 'R-101',
};
export const LEAK_CHECKPOINT = { name: 'No leak at the seal', kind: 'boolean', qrCode: 'P-201A' };

export function buildRouteInput(plant, overrides = {}) {
  return {
    areaId: plant.area.id,
    name: 'Reactor round',
    frequency: 'daily',
    assigneeIds: [plant.worker.id],
    checkpoints: [TEMPERATURE_CHECKPOINT, LEAK_CHECKPOINT],
    ...overrides,
  };
}

export function createRoute(plant, overrides = {}) {
  return plant.admin.post('/routes', buildRouteInput(plant, overrides));
}

/** Earliest first. */
export async function listRounds(plant, route) {
  const { items } = await plant.admin.get(`/rounds?routeId=${route.id}&limit=1000`);
  return items.reverse();
}

/** A route with its first round. */
export async function createRound(plant, overrides = {}) {
  const route = await createRoute(plant, overrides);
  const [round] = await listRounds(plant, route);
  return { route, round };
}

export function recordResult(user, round, checkpoint, value, overrides = {}) {
  return user.post(`/rounds/${round.id}/results`, { checkpointId: checkpoint.id, value, scanned: true, ...overrides });
}
