import type { PushProvider, PushToken } from '@plant-safety/domain/accounts/account-schema';
import { ConflictError } from '@plant-safety/domain/errors/domain-errors';
import type { PushMessage } from '@plant-safety/domain/push/push-schema';
import { getTranslator } from '@plant-safety/locales/translator';
import type { AccountContext } from '../../database/transaction-context';
import type { PushSender, ServerDependencies } from '../../server-dependencies';
import { listPushTokens } from './push-repository';

export function getPushSender(pushSenders: ServerDependencies['pushSenders'], provider: PushProvider): PushSender {
  const sender = pushSenders[provider];
  if (!sender) throw new ConflictError('push_provider_off', `push provider ${provider} is not configured`);
  return sender;
}

/** The message has no notification row. `pushToken` must belong to one of the actor's sessions. */
export async function createTestMessage(
  { transaction, actor, now, commandId }: AccountContext,
  pushToken: PushToken,
): Promise<PushMessage> {
  const registeredTokens = await listPushTokens(transaction, [actor.id]);
  if (!registeredTokens.some(({ provider, token }) => provider === pushToken.provider && token === pushToken.token)) {
    throw new ConflictError('push_token_not_registered', `token is not registered for user ${actor.id}`);
  }
  const t = getTranslator(actor.language);
  return {
    id: commandId,
    userId: actor.id,
    title: t('push.test.title'),
    body: t('push.test.body'),
    recordType: 'notification',
    recordId: commandId,
    urgent: false,
    at: now,
  };
}
