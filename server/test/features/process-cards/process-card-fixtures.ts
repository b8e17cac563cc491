import { createRound } from '../rounds/round-fixtures';

export const TEMPERATURE_PARAMETER = {
  name: 'Jacket temperature',
  unit: '°C',
  min: 60,
  max: 100,
  consequence: 'Runaway reaction',
  response: 'Stop the feed and open the cooling water fully',
};
export const PRESSURE_PARAMETER = { name: 'Reactor pressure', unit: 'kPa', max: 260, response: 'Open the vent' };

export function buildCardInput(plant, overrides = {}) {
  return {
    areaId: plant.area.id,
    name: 'Esterification',
    parameters: [TEMPERATURE_PARAMETER, PRESSURE_PARAMETER],
    ...overrides,
  };
}

export function createProcessCard(plant, overrides = {}) {
  return plant.admin.post('/process-cards', buildCardInput(plant, overrides));
}

export function buildLinkedCheckpoint({ id, name }) {
  return { name, kind: 'numeric', qrCode: 'R-101', parameterId: id };
}

/** A card, and a route whose only checkpoint takes its limits from the card's first parameter. */
export async function createLinkedRound(plant, routeOverrides = {}) {
  const card = await createProcessCard(plant);
  const checkpoints = [buildLinkedCheckpoint(card.parameters[0])];
  return { card, ...(await createRound(plant, { checkpoints, ...routeOverrides })) };
}

export function reviseFirstParameter(plant, card, fields) {
  const [parameter, ...otherParameters] = card.parameters;
  const parameters = [{ ...parameter, ...fields }, ...otherParameters];
  return plant.admin.patch(`/process-cards/${card.id}`, { parameters, reason: 'New catalyst' });
}
