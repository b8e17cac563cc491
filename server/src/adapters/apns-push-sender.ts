import { Notification, Provider, type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import {
  getPushData,
  PUSH_TIME_TO_LIVE_MS,
  type PushMessage,
  type PushResult,
} from '@plant-safety/domain/push/push-schema';
import type { Logger } from 'pino';
import type { PushSender } from '../server-dependencies';
import { getPushText } from './push-text';

interface ApnsOptions extends ProviderOptions {
  bundleId: string;
}

const DEVICE_TOKEN_PATTERN = /^[0-9a-f]+$/i;

function buildNotification(message: PushMessage, bundleId: string): Notification {
  return new Notification({
    topic: bundleId,
    pushType: 'alert',
    priority: 10,
    // A push that is repeated after a crash replaces the first one.
    collapseId: message.id,
    expiry: Math.floor((Date.parse(message.at) + PUSH_TIME_TO_LIVE_MS) / 1000),
    alert: getPushText(message),
    sound: 'default',
    threadId: message.recordId,
    interruptionLevel: message.urgent ? 'time-sensitive' : 'active',
    // expo-notifications reads a remote notification's data from the top-level key `body`.
    payload: { body: getPushData(message) },
  });
}

function classifyFailure({ status = 0, response }: ResponseFailure): PushResult {
  if (status === 410) return 'invalid_token';
  // No `response` means a network error, a timeout or an expired provider token, which the client has renewed.
  if (!response || status === 429 || status >= 500) return 'transient_failure';
  // BadDeviceToken also results from a wrong APNS_ENVIRONMENT, so it does not invalidate the token.
  return 'permanent_failure';
}

export function createApnsPushSender({ bundleId, ...providerOptions }: ApnsOptions, logger: Logger): PushSender {
  // The dispatcher retries with backoff; the client would retry without a delay.
  const provider = new Provider({ ...providerOptions, connectionRetryLimit: 0 });
  return {
    async sendPush(token, message) {
      // The token becomes a segment of the request path.
      if (!DEVICE_TOKEN_PATTERN.test(token)) return 'invalid_token';
      const { failed } = await provider.send(buildNotification(message, bundleId), token);
      const [failure] = failed;
      if (!failure) return 'sent';
      logger.warn(`apns push of notification ${message.id} failed: ${failure.response?.reason ?? failure.error}`);
      return classifyFailure(failure);
    },
    close: () => new Promise((resolve) => void provider.shutdown(resolve)),
  };
}
