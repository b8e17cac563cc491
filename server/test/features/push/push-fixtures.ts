import { randomUUID } from 'node:crypto';
import { NOW } from '@plant-safety/domain/test/users/user-factory';

export function buildPushMessage(overrides = {}) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    title: 'Permit to approve',
    body: 'Hot work at P-201A',
    recordType: 'permit',
    recordId: randomUUID(),
    urgent: false,
    at: NOW,
    ...overrides,
  };
}

export async function registerPushToken(user, { provider = 'fcm', token = randomUUID() } = {}) {
  await user.put('/me/push-token', { provider, token });
  return token;
}

/** The messages that the fake sender accepted for `token`, in order. */
export function listPushes(server, token) {
  return server.pushSender.listMessages(token);
}
