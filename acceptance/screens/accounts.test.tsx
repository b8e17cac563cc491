import { formatInviteLink } from '@plant-safety/domain/plants/invite-link';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { screen } from '@testing-library/react-native';
import { enterText, pressControl, scanCode } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { fillHazardForm, listHazardTitles, submitHazard } from './outbox-actions';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function signIn(user, password = server.password) {
  await enterText('Email', user.email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

function findHomeButton() {
  return screen.findByRole('button', { name: 'Report hazard' });
}

describe('sign-in', () => {
  test('an incorrect password shows an inline message', async () => {
    await launchApp(server);
    await signIn(plant.worker, 'incorrect');

    expect(await screen.findByText('Email or password is incorrect.')).toBeVisible();
  });

  test('an unreachable server shows an inline message', async () => {
    const phone = await launchApp(server);
    phone.setOnline(false);
    await signIn(plant.worker);

    expect(await screen.findByText("Can't reach sign-in, try again")).toBeVisible();
  });

  test('a stored session continues offline after a restart', async () => {
    const phone = await launchApp(server, { user: plant.worker });
    phone.setOnline(false);
    killApp();
    await launchApp(server, { phone });

    expect(await findHomeButton()).toBeVisible();
  });

  test("an admin's reset code sets a new password and opens Home", async () => {
    const { code } = await plant.admin.post(`/users/${plant.worker.id}/reset-code`);
    await launchApp(server, { url: '/reset-password' });
    await pressControl('I already have a code');
    await enterText('Reset code', code);
    await enterText('Email', plant.worker.email);
    await enterText('New password', 'battery staple');
    await pressControl('Set password and sign in');

    expect(await findHomeButton()).toBeVisible();
  });
});

describe('joining', () => {
  let user;
  beforeEach(async () => {
    user = await server.registerUser();
    await launchApp(server, { user });
  });

  async function joinWithCode(inviteCode) {
    await enterText('Invite code', inviteCode);
    await pressControl('Join plant');
  }

  test('an unknown code shows an inline message', async () => {
    await joinWithCode('UNKNOWN');

    expect(await screen.findByText(/^No plant has this code/)).toBeVisible();
  });

  test('a scanned invite opens Home', async () => {
    await pressControl('Scan invite code');
    await scanCode(formatInviteLink({ serverUrl: server.url, inviteCode: plant.inviteCode }));
    await pressControl('Join plant');

    expect(await findHomeButton()).toBeVisible();
  });

  test('a user who has joined on another phone gets to Home', async () => {
    await user.post('/plants/join', { inviteCode: plant.inviteCode });
    await joinWithCode(plant.inviteCode);

    expect(await findHomeButton()).toBeVisible();
  });

  test('an expired session returns to sign-in', async () => {
    await user.post('/auth/logout');
    await joinWithCode(plant.inviteCode);

    expect(await screen.findByText('Your session has ended')).toBeVisible();
  });
});

test('a session that expires during an edit keeps the form contents for the next sign-in', async () => {
  const phone = await launchApp(server, { user: plant.worker });
  await fillHazardForm('Acid on the floor');
  await plant.worker.post('/auth/logout');
  phone.setOnline(true);

  await screen.findByText('Your session has ended');
  await signIn(plant.worker);
  await pressControl('Report hazard');

  expect(await screen.findByDisplayValue('Acid on the floor')).toBeVisible();
});

describe('signing out with a queued hazard', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchApp(server, { user: plant.worker });
    phone.setOnline(false);
    await submitHazard('Acid on the floor');
    await openSignOutSheet();
  });

  async function openSignOutSheet() {
    await pressControl('Me', 'tab');
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
  }

  async function switchUser(user) {
    await pressControl('Sign out');
    await screen.findByText('Forgot password?');
    phone.setOnline(true);
    await signIn(user);
    await findHomeButton();
  }

  test('warns the author', () => {
    expect(screen.getByText(/^1 item has not been sent/)).toBeOnTheScreen();
  });

  test('neither shows nor sends it as the next user', async () => {
    await switchUser(plant.admin);
    await pressControl('Me', 'tab');

    expect(await screen.findByText('Everything is sent')).toBeVisible();
    expect(await listHazardTitles(plant)).toEqual([]);
  });

  test('sends it when its author returns', async () => {
    await switchUser(plant.admin);
    await openSignOutSheet();
    await switchUser(plant.worker);
    await waitUntil(async () => (await listHazardTitles(plant)).length > 0);

    expect((await plant.admin.get('/hazards')).items).toMatchObject([{ reporterId: plant.worker.id }]);
  });
});
