import { randomUUID } from 'node:crypto';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl, takePhoto, waitForAbsence } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { fillHazardForm, listHazardTitles, submitHazard } from './outbox-actions';

const server = setUpServer();
let plant;
let phone;
beforeEach(async () => {
  plant = await server.createPlant();
  phone = await launchApp(server, { user: plant.worker });
});

test('three taps on Submit queue one command', async () => {
  phone.setOnline(false);
  await fillHazardForm('Acid on the floor');
  const button = screen.getByRole('button', { name: 'Submit' });

  for (let tapIndex = 0; tapIndex < 3; tapIndex++) fireEvent.press(button);
  await pressControl('Offline – 1 item waiting');
  await screen.findByText('Send now');

  expect(await screen.findAllByText('Acid on the floor')).toHaveLength(1);
});

test('behind a Wi-Fi portal, the user stays signed in and the hazard waits', async () => {
  phone.interceptRequest = () => new Response('<html>Wi-Fi login</html>', { status: 403 });
  await submitHazard('Acid on the floor');

  expect(await screen.findByText('Offline – 1 item waiting')).toBeVisible();
});

describe('when the server rejects the second of three hazards', () => {
  beforeEach(async () => {
    phone.interceptRequest = (request, forward) =>
      request.body?.includes('Second')
        ? fetch(request.url, { ...request, body: request.body.replace(plant.area.id, randomUUID()) })
        : forward();
    phone.setOnline(false);
    for (const title of ['First', 'Second', 'Third']) await submitHazard(title);
    phone.setOnline(true);
    await pressControl('1 item was not accepted');
    await waitUntil(async () => (await listHazardTitles(plant)).includes('Third'));
  });

  test('the second shows its content and reason', async () => {
    expect(await screen.findByText('Something you chose no longer exists. Choose it again.')).toBeOnTheScreen();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('"Try again" sends it', async () => {
    phone.interceptRequest = (_request, forward) => forward();
    await pressControl('Try again');
    await screen.findByText('Everything is sent');

    expect(await listHazardTitles(plant)).toEqual(['First', 'Second', 'Third']);
  });

  test('"Discard" removes it after a confirmation', async () => {
    await pressControl('Discard');
    await screen.findByText('Discard this item?');
    await pressControl('Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test('on a full disk, a toast shows and the form keeps its contents', async () => {
  // This exceeds the free space of a database page.
  const description = '泄漏'.repeat(1000);
  phone.fillDisk();
  await fillHazardForm('Acid on the floor');
  await enterText('Description', description);

  await pressControl('Submit');

  expect(await screen.findByText("Couldn't save on this phone. Free up space and try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(description)).toBeVisible();
});

test('a hazard whose queued photo is missing arrives, and the loss is reported', async () => {
  phone.setOnline(false);
  await fillHazardForm('Acid on the floor');
  await takePhoto();
  await pressControl('Submit');
  await pressControl('Offline – 1 item waiting');

  phone.fileContents.clear();
  phone.setOnline(true);

  expect(await screen.findByText(/^This photo is no longer on the phone/)).toBeOnTheScreen();
  expect(await listHazardTitles(plant)).toEqual(['Acid on the floor']);
});

describe('a draft', () => {
  beforeEach(async () => {
    await fillHazardForm('Acid on the floor');
    await takePhoto();
  });

  async function reopenFormAfterRestart() {
    killApp();
    await launchApp(server, { phone, url: '/hazards/new' });
  }

  test('survives a restart with its photo', async () => {
    await reopenFormAfterRestart();

    expect(await screen.findByDisplayValue('Acid on the floor')).toBeVisible();
    expect(screen.getByLabelText('Photo 1 of 1')).toBeVisible();
    expect(screen.getByText('Draft restored')).toBeVisible();
  });

  test('is deleted with its photo when the user discards it', async () => {
    await pressControl('Close');
    await pressControl('Discard');
    await waitForAbsence(() => screen.queryByDisplayValue('Acid on the floor'));
    await reopenFormAfterRestart();

    expect(screen.queryByDisplayValue('Acid on the floor')).toBeNull();
    expect(phone.fileContents.size).toBe(0);
  });
});
