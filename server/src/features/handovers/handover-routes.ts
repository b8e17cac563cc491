import {
  handoverFilterSchema,
  handoverInputSchema,
  handoverSchema,
  handoverScopeSchema,
  handoverSummarySchema,
} from '@plant-safety/domain/handovers/handover-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getHandover, listHandovers } from './handover-repository';
import { acceptHandover, createHandover, previewSummary } from './handover-service';

export function registerHandoverRoutes(app: HttpApp): void {
  const response = { 200: handoverSchema };

  app.get(
    '/handovers',
    { schema: { querystring: handoverFilterSchema, response: { 200: createPageSchema(handoverSchema) } } },
    (request) => request.runRead(({ transaction }) => listHandovers(transaction, request.query)),
  );

  app.get(
    '/handovers/summary',
    { schema: { querystring: handoverScopeSchema, response: { 200: handoverSummarySchema } } },
    (request) => request.runRead((context) => previewSummary(context, request.query)),
  );

  app.get('/handovers/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getHandover(transaction, request.params.id)),
  );

  app.post('/handovers', { schema: { body: handoverInputSchema, response } }, (request) =>
    request.runWrite(getHandover, (context) => createHandover(context, request.body)),
  );

  app.post('/handovers/:id/accept', { schema: { params, response } }, (request) =>
    request.runWrite(getHandover, (context) => acceptHandover(context, request.params.id)),
  );
}
