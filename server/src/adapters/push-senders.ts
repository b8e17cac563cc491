import { readFileSync } from 'node:fs';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushSender, ServerDependencies } from '../server-dependencies';
import type { Settings } from '../settings';
import { createApnsPushSender } from './apns-push-sender';
import { createFcmPushSender, serviceAccountSchema } from './fcm-push-sender';

function configureApns(settings: Settings, logger: Logger): PushSender | undefined {
  const { APNS_KEY_FILE: keyPath, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = settings;
  if (!keyPath || !keyId || !teamId || !bundleId) return undefined;
  const token = { key: readFileSync(keyPath), keyId, teamId };
  return createApnsPushSender({ token, bundleId, production: settings.APNS_ENVIRONMENT === 'production' }, logger);
}

function configureFcm({ FCM_SERVICE_ACCOUNT_FILE: filePath }: Settings, logger: Logger): PushSender | undefined {
  if (!filePath) return undefined;
  const { data: serviceAccount, error } = serviceAccountSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (error) throw new Error(`FCM_SERVICE_ACCOUNT_FILE ${filePath} is invalid:\n${z.prettifyError(error)}`);
  return createFcmPushSender({ serviceAccount, fetch }, logger);
}

/** Reads the credential files, and opens no connection before the first push. */
export function createPushSenders(settings: Settings, logger: Logger): ServerDependencies['pushSenders'] {
  const apns = configureApns(settings, logger);
  const fcm = configureFcm(settings, logger);
  if (!apns) logger.warn('push to iOS is off: APNS_KEY_FILE is not set');
  if (!fcm) logger.warn('push to Android is off: FCM_SERVICE_ACCOUNT_FILE is not set');
  return { ...(apns && { apns }), ...(fcm && { fcm }) };
}
