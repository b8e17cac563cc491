import { RECORD_TYPES } from '@plant-safety/domain/records/resource-paths';
import { HOUR_MS } from '@plant-safety/domain/time/instant';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createActivePermit, WINDOW_MS } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { buildPushMessage } from '@plant-safety/server/test/features/push/push-fixtures';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { act, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { createPhone, deliverPush, launchAppWithPush, waitForRegistration } from '../support/push-actions';

const UNREAD_TAB = { name: /^Notifications, 1 unread/ };

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
  await server.queryDatabase('update notifications set read = true');
});

/** Returns the admin's phone, which shows the alert of a new hazard. */
async function alertAdmin() {
  const phone = await launchAppWithPush(server, { user: plant.admin });
  await reportHazard(plant);
  await deliverPush(server, phone);
  return phone;
}

function findHazardDetail() {
  return screen.findByRole('heading', { name: /HZ-0*1$/ });
}

async function signIn(user) {
  await enterText('Email', user.email);
  await enterText('Password', server.password);
  await pressControl('Sign in');
}

async function signOut() {
  await pressControl('Me', 'tab');
  await pressControl('Sign out');
  await screen.findByRole('heading', { name: /^Sign out/ });
  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

async function tapAlertWithoutSession() {
  const phone = await alertAdmin();
  killApp();
  phone.secureValues.clear();
  phone.push.tapNotification();
  await launchApp(server, { phone });
}

describe('a tapped push', () => {
  test('opens its record in the running app', async () => {
    const phone = await alertAdmin();
    phone.push.tapNotification();

    expect(await findHazardDetail()).toBeVisible();
  });

  test('opens its record after a cold start, above Home', async () => {
    const phone = await alertAdmin();
    killApp();
    phone.push.tapNotification();
    await launchApp(server, { phone });
    await findHazardDetail();
    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  test('opens its record after the recipient signs in', async () => {
    await tapAlertWithoutSession();
    await signIn(plant.admin);

    expect(await findHazardDetail()).toBeVisible();
  });

  test('leaves another user who signs in on Home', async () => {
    await tapAlertWithoutSession();
    await signIn(plant.worker);
    await screen.findByText('That alert was for another account.');

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  test('marks its notification as read', async () => {
    const phone = await alertAdmin();
    const { notificationId } = phone.push.shownNotifications[0].data;
    phone.push.tapNotification();

    await waitFor(async () => expect((await plant.admin.get(`/notifications/${notificationId}`)).read).toBe(true));
  });

  test('has a route for every record type', async () => {
    const phone = await launchAppWithPush(server, { user: plant.admin });
    const typesByLastSegment = {};
    for (const recordType of RECORD_TYPES) {
      phone.push.receivePush(buildPushMessage({ userId: plant.admin.id, recordType }));
      act(() => phone.push.tapNotification());
      (typesByLastSegment[screen.getSegments().at(-1)] ??= []).push(recordType);
    }

    expect(typesByLastSegment).toEqual({ '[id]': expect.any(Array), notifications: ['area', 'notification', 'plant'] });
  });

  test('opens the Notifications tab for a record type of a newer server', async () => {
    const phone = await launchAppWithPush(server, { user: plant.admin });
    phone.push.receivePush(buildPushMessage({ userId: plant.admin.id, recordType: 'incident' }));
    phone.push.tapNotification();

    expect(await screen.findByRole('tab', { name: 'Notifications', selected: true })).toBeVisible();
  });
});

describe('a new notification', () => {
  test('alerts once when it arrives both as a push and from the feed', async () => {
    const phone = await alertAdmin();
    await screen.findByRole('tab', UNREAD_TAB);

    expect(phone.push.shownNotifications).toHaveLength(1);
  });

  test('is pulled on its push when the event stream is down', async () => {
    const phone = createPhone(server);
    phone.interceptRequest = ({ path }, forward) => (path === '/events' ? Promise.reject(new Error()) : forward());
    await launchAppWithPush(server, { user: plant.admin, phone });
    await reportHazard(plant);
    await deliverPush(server, phone);

    expect(await screen.findByRole('tab', UNREAD_TAB)).toBeVisible();
  });

  test('is pushed to a rotated token', async () => {
    const phone = await launchAppWithPush(server, { user: plant.admin });
    phone.push.rotateToken();
    await waitForRegistration(server, phone);
    await reportHazard(plant);
    await server.runJobs();

    expect(server.pushSender.listMessages(phone.push.token)).toHaveLength(1);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('no Google services'))],
    ['never settles', () => new Promise(() => undefined)],
  ])('alerts locally after a sign-in whose token request %s', async (_description, getToken) => {
    const phone = await launchApp(server, { phone: createPhone(server, { getToken }) });
    await signIn(plant.admin);
    await screen.findByRole('tab', { name: 'Home' });
    const hazard = await reportHazard(plant);
    await screen.findByRole('tab', UNREAD_TAB);

    expect(phone.push.shownNotifications).toMatchObject([{ data: { recordType: 'hazard', recordId: hazard.id } }]);
  });

  test('fills only the in-app list when the permission is denied', async () => {
    const phone = await launchApp(server, { user: plant.admin, phone: createPhone(server, { permission: 'denied' }) });
    await reportHazard(plant);
    await screen.findByRole('tab', UNREAD_TAB);

    expect(phone.push.shownNotifications).toEqual([]);
  });
});

describe("the reminder of a permit's end", () => {
  let permit;
  let phone;
  beforeEach(async () => {
    permit = await createActivePermit(plant);
    phone = createPhone(server);
    phone.clockErrorMs = -3 * HOUR_MS;
    await launchApp(server, { user: plant.worker, phone });
    await waitUntil(() => phone.push.reminders.length > 0);
  });

  test('stays scheduled for endAt in a killed app on a phone whose clock is slow', () => {
    killApp();

    expect(phone.push.reminders.at(-1)).toMatchObject({ title: 'Stop work: permit expired', delayMs: WINDOW_MS });
  });

  test('is cancelled when the permit closes', async () => {
    await plant.worker.post(`/permits/${permit.id}/close`);

    await waitFor(() => expect(phone.push.reminders).toEqual([]));
  });

  test('is cancelled by signing out', async () => {
    await signOut();

    expect(phone.push.reminders).toEqual([]);
  });
});

describe('signing out', () => {
  async function signOutOffline() {
    const phone = await launchAppWithPush(server, { user: plant.admin });
    const { token } = phone.push;
    phone.setOnline(false);
    await signOut();
    return { phone, token };
  }

  async function listPushesAfterLogout(token) {
    await waitUntil(async () => (await plant.admin.sendRequest('GET', '/me')).status === 401);
    await reportHazard(plant);
    await server.runJobs();
    return server.pushSender.listMessages(token);
  }

  test("removes the user's alerts from the phone", async () => {
    const phone = await alertAdmin();
    await signOut();

    expect(phone.push.shownNotifications).toEqual([]);
  });

  test("offline deletes the phone's token", async () => {
    const { phone, token } = await signOutOffline();

    expect(phone.push.token).not.toBe(token);
  });

  test('offline stops the pushes on reconnection', async () => {
    const { phone, token } = await signOutOffline();
    phone.setOnline(true);

    expect(await listPushesAfterLogout(token)).toEqual([]);
  });

  test('offline stops the pushes after an app restart', async () => {
    const { phone, token } = await signOutOffline();
    killApp();
    phone.setOnline(true);
    await launchApp(server, { phone });

    expect(await listPushesAfterLogout(token)).toEqual([]);
  });
});
