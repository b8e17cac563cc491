import { createActivePermit, createDraftPermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { screen } from '@testing-library/react-native';
import { chooseOption, enterText, pressControl } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function enterLiftingWork() {
  const phone = await launchApp(server, { user: plant.worker, url: '/permits/new' });
  await pressControl('Lifting', 'radio');
  await enterText('Weight of the load', '40');
  await enterText('What is the job?', 'Lift the motor');
  await enterText('Exact location', 'Top deck');
  return phone;
}

/** Fills the first two steps for hot work inside a vessel. */
async function openVesselSafetyStep() {
  const equipment = await plant.addEquipment();
  await launchApp(server, { user: plant.worker, url: `/permits/new?equipmentId=${equipment.id}&description=Weld` });
  await pressControl('Hot work', 'radio');
  await pressControl('In a hazardous area', 'radio');
  await pressControl(/^Inside a vessel/, 'checkbox');
  await pressControl('Next');
  await chooseOption('Attendant', /Wang Fang/);
  await pressControl('Next');
}

test('a draft is saved without an attendant', async () => {
  await enterLiftingWork();
  await pressControl('Save draft');

  expect(await screen.findByText('Lifting · Grade 2')).toBeVisible();
});

test('a draft without an attendant offers the editor as its next step', async () => {
  const { id } = await createDraftPermit(plant, { attendantId: null });
  await launchApp(server, { user: plant.worker, url: `/permits/${id}` });

  expect(await screen.findByRole('button', { name: 'Edit draft' })).toBeVisible();
});

test('the pre-filled location follows the choice of other equipment', async () => {
  const pump = await plant.addEquipment();
  await plant.addEquipment({ tag: 'T-302', name: 'Methanol tank' });
  await launchApp(server, { user: plant.worker, url: `/permits/new?equipmentId=${pump.id}` });

  await chooseOption('Equipment', /T-302/);

  expect(await screen.findByDisplayValue('T-302 Methanol tank')).toBeVisible();
});

test('the people step asks for an attendant', async () => {
  await enterLiftingWork();
  await pressControl('Next');
  await screen.findByText('Who does the work');
  await pressControl('Next');

  expect(await screen.findByText('Choose an attendant.')).toBeVisible();
});

test('a form that cannot be saved offline survives a restart', async () => {
  const phone = await enterLiftingWork();
  phone.setOnline(false);
  await pressControl('Save draft');
  await screen.findByText(/^This needs a connection/);
  killApp();
  await launchApp(server, { phone, url: '/permits/new' });

  expect(await screen.findByDisplayValue('Lift the motor')).toBeVisible();
});

test('an edit changes both drafts of a pair', async () => {
  const { linkedPermitId } = await createDraftPermit(plant, { insideVessel: true });
  await launchApp(server, { user: plant.worker, url: `/permits/${linkedPermitId}/edit` });
  await enterText('Exact location', 'Top manway');
  await pressControl('Save draft');
  await screen.findByText('Draft saved');

  expect((await plant.admin.get('/permits')).items.map(({ location }) => location)).toEqual([
    'Top manway',
    'Top manway',
  ]);
});

test('a copy has no checks, tests or approvals', async () => {
  const { id, description } = await createActivePermit(plant);
  await launchApp(server, { user: plant.worker, url: `/permits/${id}/copy` });
  await pressControl('Save draft');
  await screen.findByText('10 safety measures to check');

  expect((await plant.admin.get('/permits?state=draft')).items).toMatchObject([
    { description, gasTests: [], approvals: [] },
  ]);
});

test('one form submits both permits of hot work inside a vessel', async () => {
  await openVesselSafetyStep();
  await pressControl('Send for approval');
  await screen.findByText('19 safety measures to check');

  const { items } = await plant.admin.get('/permits?state=pending');
  expect(items.map(({ type }) => type).sort()).toEqual(['confined_space', 'hot_work']);
});

test('a typed gas reading survives a change of the scope', async () => {
  await openVesselSafetyStep();
  await enterText('Oxygen', '18');
  await pressControl('Previous');
  await pressControl('Previous');
  await pressControl(/^Inside a vessel/, 'checkbox');
  await pressControl('Next');
  await pressControl('Next');

  expect(await screen.findByDisplayValue('18')).toBeVisible();
});

test("an unstarted permit is on its requester's Home", async () => {
  const { description } = await createDraftPermit(plant);
  await launchApp(server, { user: plant.worker });

  expect(await screen.findByText(description)).toBeVisible();
});
