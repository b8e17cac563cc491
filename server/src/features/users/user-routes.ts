import { createPageSchema, listFilterSchema } from '@plant-safety/domain/records/list-schemas';
import { userSchema, userUpdateSchema } from '@plant-safety/domain/users/user-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getUser, listUsers } from './user-repository';
import { updateUser } from './user-service';

export function registerUserRoutes(app: HttpApp): void {
  const response = { 200: userSchema };

  app.get(
    '/users',
    { schema: { querystring: listFilterSchema, response: { 200: createPageSchema(userSchema) } } },
    (request) => request.runRead(({ transaction }) => listUsers(transaction, request.query)),
  );

  app.get('/users/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getUser(transaction, request.params.id)),
  );

  app.patch('/users/:id', { schema: { params, body: userUpdateSchema, response } }, (request) =>
    request.runWrite(getUser, (context) => updateUser(context, request.params.id, request.body)),
  );
}
