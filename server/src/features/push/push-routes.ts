import { pushTokenInputSchema } from '@plant-safety/domain/accounts/account-schema';
import { testPushSchema } from '@plant-safety/domain/push/push-schema';
import type { HttpApp } from '../../http/route-types';
import type { ServerDependencies } from '../../server-dependencies';
import { createTestMessage, getPushSender } from './push-service';

export function registerPushRoutes(app: HttpApp, { pushSenders }: ServerDependencies): void {
  app.post(
    '/me/test-push',
    { schema: { body: pushTokenInputSchema, response: { 200: testPushSchema } } },
    async (request) => {
      const { provider, token } = request.body;
      const message = await request.runAccountRead((context) => createTestMessage(context, request.body));
      return { result: await getPushSender(pushSenders, provider).sendPush(token, message) };
    },
  );
}
