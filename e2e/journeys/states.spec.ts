import { randomUUID } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@plant-safety/domain/sync/sync-protocol';
import { DEMO_PASSWORD } from '@plant-safety/dev-server/src/demo/demo-accounts';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

/** Delays the matching requests until the returned function is called. */
async function holdRequests(phone, urlPattern) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await phone.page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('the first download shows its progress', async ({ openPhone, logIn, locale, t }) => {
  // Signing in switches the app to the account's language.
  await (await logIn('supervisor')).patch('/me', { language: locale });
  const phone = await openPhone(null);
  const releaseRequests = await holdRequests(phone, /\/changes$/);
  await phone.enterText(t('accounts.email'), 'supervisor@example.com');
  await phone.enterText(t('accounts.password'), DEMO_PASSWORD);
  await phone.tapControl(t('accounts.signIn.submit'));

  await expect(phone.getText(t('outbox.firstDownload.downloading'))).toBeVisible();
  await phone.captureScreen('state-first-download');
  releaseRequests();
  await expect(phone.getText(t('home.counts.rounds'))).toBeVisible();
  await phone.captureScreen('home-supervisor');
});

test('a list shows a skeleton, no match, an error and the need for a connection', async ({ openPhone, server, t }) => {
  const phone = await openPhone('worker', '/hazards?view=closed');
  const searchLabel = t('hazards.list.searchPlaceholder');
  const releaseRequests = await holdRequests(phone, /search=xenon/);
  await phone.enterText(searchLabel, 'xenon');
  await expect(phone.page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await phone.captureScreen('state-loading');
  releaseRequests();
  await expect(phone.getText(t('common.noMatch.title'))).toBeVisible();
  await phone.captureScreen('state-no-match');

  const headers = {
    [SERVER_TIME_HEADER]: server.clock.getTime(),
    'access-control-allow-origin': '*',
    'access-control-expose-headers': '*',
  };
  await phone.page.route(/search=argon/, (route) =>
    route.fulfill({ status: 429, headers, json: { code: 'too_many_requests' } }),
  );
  await phone.enterText(searchLabel, 'argon');
  await expect(phone.getText(t('common.loadFailed.title'))).toBeVisible();
  await phone.captureScreen('state-error');

  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.tapControl(t('common.retry'));
  await expect(phone.getText(t('common.needsConnection.title'))).toBeVisible();
  await phone.captureScreen('state-needs-connection');
});

test('a link to an unknown record says so', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', `/hazards/${randomUUID()}`);

  await expect(phone.getText(t('common.notFound.title'))).toBeVisible();
  await phone.captureScreen('state-not-found');
});
