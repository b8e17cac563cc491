import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createRound } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen } from '@testing-library/react-native';
import { scanCode } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';
import { typeReading } from '../support/round-actions';

const server = setUpServer();

/** Returns a function that lists the texts that have rendered since this call. Each render creates new props. */
function trackRenderedTexts() {
  const previousProps = new Set(screen.root.findAllByType('Text').map((element) => element.props));
  return () =>
    screen.root
      .findAllByType('Text')
      .filter((element) => !previousProps.has(element.props))
      .map((element) => [element.props.children].flat()[0]);
}

test('a key press renders only the reading card', async () => {
  const plant = await server.createPlant();
  const { round } = await createRound(plant);
  await launchApp(server, { user: plant.worker, url: `/rounds/${round.id}/run` });
  await scanCode('R-101');
  await typeReading('8');
  const listRenderedTexts = trackRenderedTexts();

  await typeReading('5');

  expect(listRenderedTexts()).toEqual(['85', ' ', 'Normal', '60', '100', 'Normal: 60 to 100 °C']);
});

test('a changed hazard renders its own row and no other', async () => {
  const plant = await server.createPlant();
  await reportHazard(plant, { title: 'Unchanged hazard' });
  const hazard = await reportHazard(plant, { title: 'Changed hazard' });
  await launchApp(server, { user: plant.worker, url: '/hazards' });
  await screen.findByText('Unchanged hazard');
  const listRenderedTexts = trackRenderedTexts();

  await plant.admin.post(`/hazards/${hazard.id}/regrade`, { grade: 'major', note: 'Interlock' });
  await screen.findByText('Major 1');

  expect(listRenderedTexts()).toContain('Changed hazard');
  expect(listRenderedTexts()).not.toContain('Unchanged hazard');
});
