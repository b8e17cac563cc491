import {
  getChannelId,
  getPushData,
  PUSH_TIME_TO_LIVE_MS,
  type PushMessage,
  type PushResult,
} from '@plant-safety/domain/push/push-schema';
import { JWT } from 'google-auth-library';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushSender } from '../server-dependencies';
import { getPushText } from './push-text';

export const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().min(1),
});

const errorBodySchema = z.object({
  error: z.object({ status: z.string(), details: z.array(z.object({ errorCode: z.string().optional() })).default([]) }),
});

interface FcmOptions {
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  /** Sends both the OAuth and the FCM requests. */
  fetch: typeof fetch;
  timeoutMs?: number;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const DEFAULT_TIMEOUT_MS = 5000;

function buildRequestBody(token: string, message: PushMessage): object {
  return {
    message: {
      token,
      notification: getPushText(message),
      data: getPushData(message),
      android: {
        priority: 'HIGH',
        ttl: `${PUSH_TIME_TO_LIVE_MS / 1000}s`,
        // With the tag, a push that is repeated after a crash replaces the first one.
        notification: { channel_id: getChannelId(message), tag: message.id, default_sound: true },
      },
    },
  };
}

async function readErrorCode(response: Response): Promise<string> {
  const { data } = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (!data) return `status ${response.status}`;
  return data.error.details.find((detail) => detail.errorCode)?.errorCode ?? data.error.status;
}

function classifyFailure(status: number, errorCode: string): PushResult {
  if (errorCode === 'UNREGISTERED') return 'invalid_token';
  if (status === 401 || status === 429 || status >= 500) return 'transient_failure';
  // INVALID_ARGUMENT also results from a bad payload, so it does not invalidate the token.
  return 'permanent_failure';
}

export function createFcmPushSender(
  { serviceAccount, fetch, timeoutMs = DEFAULT_TIMEOUT_MS }: FcmOptions,
  logger: Logger,
): PushSender {
  const sendUrl = `https://fcm.googleapis.com/v1/projects/${serviceAccount.project_id}/messages:send`;
  // Unlike GoogleAuth, JWT never looks for default credentials on a metadata server.
  const createAuthClient = (): JWT =>
    new JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: OAUTH_SCOPE,
      transporterOptions: { fetchImplementation: fetch, timeout: timeoutMs, retryConfig: { retry: 0 } },
    });
  let authClient = createAuthClient();

  async function postMessage(token: string, message: PushMessage): Promise<Response> {
    const { token: accessToken } = await authClient.getAccessToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(buildRequestBody(token, message)),
      signal: AbortSignal.timeout(timeoutMs),
    });
    // A client caches its access token until the expiry time, even a revoked one.
    if (response.status === 401) authClient = createAuthClient();
    return response;
  }

  return {
    async sendPush(token, message) {
      const logFailure = (reason: string): void =>
        logger.warn(`fcm push of notification ${message.id} failed: ${reason}`);
      try {
        const response = await postMessage(token, message);
        const errorCode = await readErrorCode(response);
        if (response.ok) return 'sent';
        logFailure(errorCode);
        return classifyFailure(response.status, errorCode);
      } catch (error) {
        logFailure(String(error));
        return 'transient_failure';
      }
    },
    close: () => Promise.resolve(),
  };
}
