import {
  invitationInputSchema,
  joinInputSchema,
  plantInputSchema,
  plantSchema,
} from '@plant-safety/domain/plants/plant-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import type { ServerDependencies } from '../../server-dependencies';
import { composeInvitation, replaceInvite, sendInvitation } from './invite-service';
import { getPlant } from './plant-repository';
import { createPlant, getPlantAsMember, joinPlant } from './plant-service';

export function registerPlantRoutes(app: HttpApp, dependencies: ServerDependencies): void {
  const response = { 200: plantSchema };

  app.get('/plants', { schema: { response: { 200: createPageSchema(plantSchema) } } }, (request) =>
    request.runRead(async ({ transaction, plantId }) => ({
      items: [await getPlant(transaction, plantId)],
      nextCursor: null,
    })),
  );

  app.get('/plants/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getPlant(transaction, request.params.id)),
  );

  app.post('/plants', { schema: { body: plantInputSchema, response } }, (request) =>
    request.runAccountWrite(getPlantAsMember, (context) => createPlant(context, request.body)),
  );

  app.post('/plants/join', { schema: { body: joinInputSchema, response } }, (request) =>
    request.runAccountWrite(getPlantAsMember, (context) => joinPlant(context, request.body)),
  );

  app.post('/plants/renew-invite', { schema: { response } }, (request) => request.runWrite(getPlant, replaceInvite));

  app.post('/plants/send-invite', { schema: { body: invitationInputSchema } }, async (request) => {
    const message = await request.runRead((context) => composeInvitation(context, request.body));
    if (message) await sendInvitation(dependencies, message);
    // Stores the Idempotency-Key only after the delivery, so that a failed one can be retried.
    await request.runWrite(getPlant, ({ transaction, plantId }) => getPlant(transaction, plantId));
    return {};
  });
}
