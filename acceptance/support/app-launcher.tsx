import path from 'node:path';
import { renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '@plant-safety/mobile/src/app-providers';
import { ACCOUNT_STORAGE_KEY } from '@plant-safety/mobile/src/session/account-store';
import { FakePhone } from '@plant-safety/mobile/test/support/fake-phone';
import { manageServerLifecycle } from '@plant-safety/server/test/support/server-lifecycle';

const ROUTE_DIRECTORY = path.join(__dirname, '../../mobile/src/app');
/** With an empty cache, the first launch transforms every screen. */
const LAUNCH_TIMEOUT_MS = 150_000;

export function setUpServer(overrides = {}) {
  const TestServer = globalThis.loadTestServer();
  return manageServerLifecycle(new TestServer(), overrides);
}

async function storeSession(phone, user) {
  const { plantId, language } = await user.get('/me');
  const account = { language, email: user.email, session: { token: user.token, userId: user.id, plantId } };
  phone.secureValues.set(ACCOUNT_STORAGE_KEY, JSON.stringify(account));
}

/** Starts the whole app at `url`, signed in as `user` if one is given. Pass an earlier `phone` to restart the app. */
export async function launchApp(server, { user = undefined, url = '/', phone = new FakePhone(server.clock) } = {}) {
  if (user) await storeSession(phone, user);
  const services = phone.createAppServices(server.url);
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter installs fake timers.
  jest.useRealTimers();
  await screen.findAllByRole(
    'heading',
    { name: /^(?!Getting your plant ready|正在准备)/ },
    { timeout: LAUNCH_TIMEOUT_MS },
  );
  return phone;
}

export function killApp() {
  screen.unmount();
}
