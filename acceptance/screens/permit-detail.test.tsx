import { MINUTE_MS } from '@plant-safety/domain/time/instant';
import {
  createActivePermit,
  createPendingPermit,
  createReadyPermit,
  WINDOW_MS,
} from '@plant-safety/server/test/features/permits/permit-fixtures';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl, waitForAbsence } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const UNSENT_TEXT = 'Others have not been told yet';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function openPermit(permit, user = plant.worker) {
  const phone = await launchApp(server, { user, url: `/permits/${permit.id}` });
  await screen.findByText(permit.number);
  return phone;
}

async function enterGasTest(flammableText) {
  await pressControl('More actions');
  await pressControl('Record gas test');
  await pressControl(/^4 % or more/, 'radio');
  await enterText('Flammable gas', flammableText);
}

describe('typed gas values', () => {
  test('0,9 is stored as a failing 0.9', async () => {
    const permit = await createPendingPermit(plant);
    await openPermit(permit);
    await enterGasTest('0,9');
    await pressControl('Save failed test');

    const listGasTests = async () => (await plant.admin.get(`/permits/${permit.id}`)).gasTests;
    await waitUntil(async () => (await listGasTests()).length > 0);
    expect(await listGasTests()).toMatchObject([{ flammablePct: 0.9, passed: false }]);
  });

  test.each([
    ['0。6', /^Enter a number like/],
    ['', 'This is required.'],
  ])('"%s" is refused at its field', async (text, expectedError) => {
    await openPermit(await createPendingPermit(plant));
    await enterGasTest(text);
    await pressControl('Save test');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('a test is as old as its oldest reading', async () => {
    await openPermit(await createPendingPermit(plant, { type: 'confined_space' }));
    await enterGasTest('0');
    await enterText('Oxygen', '20.9');
    await enterText('Hydrogen sulfide', '0');
    server.clock.advanceTime(31 * MINUTE_MS);
    await enterText('Flammable gas', '0.1');
    await pressControl('Save test');
    await waitForAbsence(() => screen.queryByText('Save test'));

    const { items } = await plant.admin.get('/permits');
    expect(items[0].gasTests).toMatchObject([{ at: items[0].startAt }]);
  });
});

describe('offline', () => {
  test('an active permit warns that a suspension cannot arrive', async () => {
    const phone = await openPermit(await createActivePermit(plant));

    phone.setOnline(false);

    expect(await screen.findByText("A stop order can't reach this phone")).toBeVisible();
  });

  test('a failed gas test stops both permits of a pair at once', async () => {
    const phone = await openPermit(await createActivePermit(plant, { insideVessel: true }));
    phone.setOnline(false);
    await enterGasTest('1.2');
    await pressControl('Save failed test');
    await screen.findByText('Stop work');
    await pressControl(/^Linked with/);

    await screen.findByText('PTW-0002');
    expect(screen.getByText('Stop work')).toBeVisible();
    expect(screen.getByText(UNSENT_TEXT)).toBeVisible();
  });

  test('a queued suspension reaches the server after reconnecting', async () => {
    const permit = await createActivePermit(plant);
    const phone = await openPermit(permit);
    phone.setOnline(false);
    await pressControl('Suspend work');
    await pressControl('Gas alarm or smell', 'radio');
    await pressControl('Suspend work');
    await screen.findByText(UNSENT_TEXT);

    phone.setOnline(true);
    await waitForAbsence(() => screen.queryByText(UNSENT_TEXT));

    expect((await plant.admin.get(`/permits/${permit.id}`)).state).toBe('suspended');
  });

  test('a passing gas test is not queued', async () => {
    const phone = await openPermit(await createPendingPermit(plant));
    phone.setOnline(false);
    await enterGasTest('0.1');
    await pressControl('Save test');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test.each([
    ['Approve', 'admin', createPendingPermit],
    ['Start', 'worker', createReadyPermit],
  ])('%s explains that it needs a connection', async (label, userName, createPermit) => {
    const phone = await openPermit(await createPermit(plant), plant[userName]);
    phone.setOnline(false);
    await pressControl(label);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  test('an open permit screen shows the expiry without the server', async () => {
    const permit = await createActivePermit(plant);
    server.clock.advanceTime(WINDOW_MS - 1);
    const phone = await openPermit(permit);
    phone.setOnline(false);
    await screen.findByText('1 min left');

    server.clock.advanceTime(1);

    expect(await screen.findByText('Stop work')).toBeVisible();
  });
});

test('a double tap on Going in leaves the person inside', async () => {
  await openPermit(await createActivePermit(plant, { type: 'confined_space' }));
  const button = await screen.findByLabelText('Going in');

  fireEvent.press(button);
  await screen.findByText('1 inside');
  fireEvent.press(button);
  await screen.findByRole('button', { name: 'Came out', busy: false });

  expect(screen.queryByText('Ma Jun came out')).toBeNull();
});

test("an approver releases another member's suspension", async () => {
  const permit = await createActivePermit(plant);
  await plant.admin.post(`/permits/${permit.id}/suspend`, { note: 'No attendant' });
  await openPermit(permit, plant.admin);

  await pressControl('Release');
  await pressControl('Release');

  expect(await screen.findByText('No work until Li Wei resumes it')).toBeVisible();
});
