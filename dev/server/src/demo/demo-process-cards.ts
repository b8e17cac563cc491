import type { ParameterInput, ProcessCard } from '@plant-safety/domain/process-cards/process-card-schema';
import type { DemoPlant } from './demo-plant';
import type { DemoTimeline, Scenario } from './demo-timeline';

/** A demo checkpoint takes its limits from the parameter of the same name. */
type DemoParameter = ParameterInput & { tag: string };

const JACKET_TEMPERATURE: DemoParameter = {
  tag: 'R-101',
  name: 'Jacket outlet temperature',
  unit: '°C',
  min: 60,
  max: 105,
  consequence: 'High: the reaction can run away and lift the safety valve. Low: unreacted acid builds up.',
  response: 'Stop the methanol feed and call the control room. If high, open the cooling water fully.',
};

const REACTOR_PRESSURE: DemoParameter = {
  tag: 'R-101',
  name: 'Reactor pressure',
  unit: 'kPa',
  min: 180,
  max: 260,
  consequence: 'High: PSV-101 lifts and releases methanol vapour. Low: methanol boils off.',
  response: 'If high, cut the steam and check the vent line. If low, check the nitrogen supply.',
};

const COLUMN_TEMPERATURE: DemoParameter = {
  tag: 'C-401',
  name: 'Column top temperature',
  unit: '°C',
  min: 54,
  max: 60,
  consequence: 'High: water and methanol carry over, and the column pressure rises.',
  response: 'If high, raise the reflux and check the condenser water. If low, check the reboiler steam.',
};

const REFLUX_DRUM_LEVEL: DemoParameter = {
  tag: 'V-401',
  name: 'Reflux drum level',
  unit: '%',
  min: 30,
  max: 70,
  consequence: 'High: liquid overflows into the vent header. Low: P-401 runs dry.',
  response: 'Confirm the level on the sight glass, then adjust the product draw. Check that P-401 is running.',
};

function createCard(
  { users, getLocation }: DemoPlant,
  name: string,
  parameters: [DemoParameter, ...DemoParameter[]],
): Promise<ProcessCard> {
  return users.ehs.post('/process-cards', {
    name,
    areaId: getLocation(parameters[0].tag).areaId,
    parameters: parameters.map((parameter) => ({ ...parameter, equipmentId: getLocation(parameter.tag).equipmentId })),
  });
}

async function runProcessCardScenario(plant: DemoPlant, timeline: DemoTimeline): Promise<void> {
  const card = await createCard(plant, 'Esterification unit', [JACKET_TEMPERATURE, REACTOR_PRESSURE]);
  await createCard(plant, 'Product distillation', [COLUMN_TEMPERATURE, REFLUX_DRUM_LEVEL]);

  await timeline.waitUntilHoursAgo(283);
  const [temperature, pressure] = card.parameters;
  await plant.users.ehs.patch(`/process-cards/${card.id}`, {
    parameters: [{ ...temperature, max: 100 }, pressure],
    reason: 'The new catalyst batch is more active, so the hazard review asked for 5 °C more margin.',
  });
}

export function listProcessCardScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return [() => runProcessCardScenario(plant, timeline)];
}
