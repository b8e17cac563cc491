import { FakePhone } from '@plant-safety/mobile/test/support/fake-phone';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { launchApp } from './app-launcher';

export function createPhone(server, pushOverrides = {}) {
  const phone = new FakePhone(server.clock);
  Object.assign(phone.push, { permission: 'granted' }, pushOverrides);
  return phone;
}

export function waitForRegistration(server, phone) {
  return waitUntil(async () => {
    const rows = await server.queryDatabase('select 1 from sessions where push_token = $1', [phone.push.token]);
    return rows.length > 0;
  });
}

/** Starts the app with the notification permission, and returns the phone when the server has its token. */
export async function launchAppWithPush(server, { phone = createPhone(server), ...options }) {
  await launchApp(server, { phone, ...options });
  await waitForRegistration(server, phone);
  return phone;
}

/** Passes the server's latest push for `token` to the phone, as the provider would. */
export async function deliverPush(server, phone, token = phone.push.token) {
  await server.runJobs();
  const message = server.pushSender.listMessages(token).at(-1);
  if (!message) throw new Error(`the server has sent no push to token ${token}`);
  phone.push.receivePush(message);
}
