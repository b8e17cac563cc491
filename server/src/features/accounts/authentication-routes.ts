import {
  loginInputSchema,
  passwordResetInputSchema,
  registrationInputSchema,
  resetCodeSchema,
  resetRequestInputSchema,
  sessionSchema,
} from '@plant-safety/domain/accounts/account-schema';
import { idParamsSchema, type HttpApp } from '../../http/route-types';
import { logInUser, registerUser, type AuthenticationDependencies } from './authentication-service';
import { getResettableUser, issueResetCode, mailResetCode, resetPassword } from './password-reset-service';

/** These routes hash secrets, which must happen outside a transaction, so their services receive the pool. */
export function registerAuthenticationRoutes(app: HttpApp, dependencies: AuthenticationDependencies): void {
  const config = { isPublic: true };
  const response = { 200: sessionSchema };

  app.post('/auth/register', { config, schema: { body: registrationInputSchema, response } }, (request) =>
    registerUser(dependencies, request.body),
  );

  app.post('/auth/login', { config, schema: { body: loginInputSchema, response } }, (request) =>
    logInUser(dependencies, request.body),
  );

  app.post('/auth/request-password-reset', { config, schema: { body: resetRequestInputSchema } }, async (request) => {
    await mailResetCode(dependencies, request.body.email);
    return {};
  });

  app.post('/auth/reset-password', { config, schema: { body: passwordResetInputSchema, response } }, (request) =>
    resetPassword(dependencies, request.body),
  );

  app.post(
    '/users/:id/reset-code',
    { schema: { params: idParamsSchema, response: { 200: resetCodeSchema } } },
    async (request) => {
      const user = await request.runRead((context) => getResettableUser(context, request.params.id));
      return issueResetCode(dependencies, user.id);
    },
  );
}
