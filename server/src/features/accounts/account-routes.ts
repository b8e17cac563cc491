import {
  profileSchema,
  profileUpdateSchema,
  pushTokenInputSchema,
  type PushProvider,
} from '@plant-safety/domain/accounts/account-schema';
import { userSchema } from '@plant-safety/domain/users/user-schema';
import { getBearerToken } from '../../http/bearer-token';
import type { HttpApp } from '../../http/route-types';
import type { ServerDependencies } from '../../server-dependencies';
import { getUser } from '../users/user-repository';
import { updateProfile } from '../users/user-service';
import { endSession, registerPushToken } from './session-service';

const PUSH_PROVIDERS: PushProvider[] = ['apns', 'fcm'];

export function registerAccountRoutes(app: HttpApp, { pushSenders }: ServerDependencies): void {
  const pushProviders = PUSH_PROVIDERS.filter((provider) => pushSenders[provider]);
  const response = { 200: userSchema };

  app.get('/me', { schema: { response: { 200: profileSchema } } }, (request) =>
    request.runAccountRead(async ({ actor }) => ({ ...actor, pushProviders })),
  );

  app.patch('/me', { schema: { body: profileUpdateSchema, response } }, (request) =>
    request.runAccountWrite(getUser, (context) => updateProfile(context, request.body)),
  );

  app.put('/me/push-token', { schema: { body: pushTokenInputSchema, response } }, (request) =>
    request.runAccountWrite(getUser, (context) => registerPushToken(context, getBearerToken(request), request.body)),
  );

  app.post('/auth/logout', { schema: { response } }, (request) =>
    request.runAccountWrite(getUser, (context) => endSession(context, getBearerToken(request))),
  );
}
