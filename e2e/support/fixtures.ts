import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '@plant-safety/dev-server/src/demo/demo-accounts';
import { registerPreviewPlugins } from '@plant-safety/dev-server/src/preview-plugins';
import { logInUser } from '@plant-safety/dev-server/src/user-client';
import { getTranslator, translateErrorCode } from '@plant-safety/locales/translator';
import { TestServer } from '@plant-safety/server/test/support/test-server';
import { test as baseTest, expect } from '@playwright/test';
import { BrowserPhone } from './browser-phone';
import { DEMO_TIME } from './global-setup';
import { startPreviewServer } from './preview-server';

async function createStoredAccount(server, user) {
  if (!user) return { serverUrl: server.url };
  const { plantId } = await user.get('/me');
  return { serverUrl: server.url, session: { token: user.token, userId: user.id, plantId } };
}

export const test = baseTest.extend({
  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  /** A server with its own copy of the demo plant. */
  async server({}, provide) {
    const server = new TestServer();
    server.clock.setTime(DEMO_TIME);
    await server.start({ registerPlugins: (app) => registerPreviewPlugins(app, server.pushSender) });
    await provide(server);
    await server.stop();
  },

  t: ({ locale }, provide) => provide(getTranslator(locale)),
  translateError: ({ locale }, provide) => provide((code) => translateErrorCode(code, locale)),

  /** Returns the API client of a demo account, such as `supervisor`. */
  logIn: ({ server }, provide) =>
    provide((accountName) => logInUser(server.url, DEMO_ACCOUNTS[accountName].email, DEMO_PASSWORD)),

  /** Opens a phone at `path` for a demo account name, an API client, or null for no session. */
  async openPhone({ browser, server, previewUrl, logIn }, provide, { project }) {
    const phones = [];
    await provide(async (account, path = '/') => {
      const user = typeof account === 'string' ? await logIn(account) : account;
      const localStorage = [{ name: 'account', value: JSON.stringify(await createStoredAccount(server, user)) }];
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      const phone = new BrowserPhone(await context.newPage(), project.name);
      phones.push(phone);
      await phone.openPath(path);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.consoleErrors)).toEqual([]);
  },
});
