import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mock } from 'jest-mock-extended';
import type { Logger } from 'pino';
import { createPushSenders } from '../../../src/adapters/push-senders';
import { settingsSchema } from '../../../src/settings';
import { ecKeys, rsaKeys } from './loopback-provider';

const APNS_IDS = { APNS_KEY_ID: 'KEY1', APNS_TEAM_ID: 'TEAM1', APNS_BUNDLE_ID: 'com.example.plantsafety' };

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'push-settings-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeCredentialFile(content) {
  const filePath = path.join(temporaryDirectory, 'credential');
  writeFileSync(filePath, content);
  return filePath;
}

/** Never sends, so it opens no connection. */
function listProviders(variables, logger = mock<Logger>()) {
  const settings = settingsSchema.parse({ DATABASE_URL: 'postgres://localhost/unused', ...variables });
  return Object.keys(createPushSenders(settings, logger));
}

test('without settings there is no provider', () => {
  expect(listProviders({})).toEqual([]);
});

test('each provider without settings is logged as off', () => {
  const logger = mock<Logger>();
  listProviders({}, logger);

  expect(logger.warn.mock.calls.flat()).toEqual([
    'push to iOS is off: APNS_KEY_FILE is not set',
    'push to Android is off: FCM_SERVICE_ACCOUNT_FILE is not set',
  ]);
});

test('a key with its ids configures APNs', () => {
  expect(listProviders({ ...APNS_IDS, APNS_KEY_FILE: writeCredentialFile(ecKeys.privateKey) })).toEqual(['apns']);
});

test('incomplete APNs settings name the missing variable', () => {
  expect(() => listProviders(APNS_IDS)).toThrow('APNS_KEY_FILE');
});

test('a service account file configures FCM', () => {
  const account = { project_id: 'test-plant', client_email: 'push@example.com', private_key: rsaKeys.privateKey };

  expect(listProviders({ FCM_SERVICE_ACCOUNT_FILE: writeCredentialFile(JSON.stringify(account)) })).toEqual(['fcm']);
});

test("the app's google-services.json is refused as a service account file", () => {
  const filePath = writeCredentialFile(JSON.stringify({ project_info: { project_id: 'test-plant' } }));

  expect(() => listProviders({ FCM_SERVICE_ACCOUNT_FILE: filePath })).toThrow(/FCM_SERVICE_ACCOUNT_FILE .* is invalid/);
});
