/** Critical, with score 20. */
export function buildRiskPointInput(plant, overrides = {}) {
  return {
    areaId: plant.area.id,
    name: 'Runaway reaction',
    likelihood: 4,
    severity: 5,
    measures: ['Cooling water flows', 'High-temperature trip in service'],
    ...overrides,
  };
}

export function createRiskPoint(plant, overrides = {}) {
  return plant.admin.post('/risk-points', buildRiskPointInput(plant, overrides));
}
