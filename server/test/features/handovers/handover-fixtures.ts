export function buildHandoverInput(plant, overrides = {}) {
  return { areaId: plant.area.id, note: 'Watch the seal on P-201A', ...overrides };
}

export function createHandover(plant, { author = plant.worker, ...overrides } = {}) {
  return author.post('/handovers', buildHandoverInput(plant, overrides));
}
