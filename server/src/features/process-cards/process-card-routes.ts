import {
  processCardFilterSchema,
  processCardInputSchema,
  processCardSchema,
  processCardUpdateSchema,
  revisionSchema,
} from '@plant-safety/domain/process-cards/process-card-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { trendSchema } from '@plant-safety/domain/rounds/round-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getProcessCard, listProcessCards } from './process-card-repository';
import {
  archiveProcessCard,
  createProcessCard,
  listParameterTrends,
  listRevisions,
  reviseProcessCard,
} from './process-card-service';

export function registerProcessCardRoutes(app: HttpApp): void {
  const response = { 200: processCardSchema };

  app.get(
    '/process-cards',
    { schema: { querystring: processCardFilterSchema, response: { 200: createPageSchema(processCardSchema) } } },
    (request) => request.runRead(({ transaction }) => listProcessCards(transaction, request.query)),
  );

  app.get('/process-cards/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getProcessCard(transaction, request.params.id)),
  );

  app.get(
    '/process-cards/:id/revisions',
    { schema: { params, response: { 200: revisionSchema.array() } } },
    (request) => request.runRead((context) => listRevisions(context, request.params.id)),
  );

  app.get('/process-cards/:id/trends', { schema: { params, response: { 200: trendSchema.array() } } }, (request) =>
    request.runRead((context) => listParameterTrends(context, request.params.id)),
  );

  app.post('/process-cards', { schema: { body: processCardInputSchema, response } }, (request) =>
    request.runWrite(getProcessCard, (context) => createProcessCard(context, request.body)),
  );

  app.patch('/process-cards/:id', { schema: { params, body: processCardUpdateSchema, response } }, (request) =>
    request.runWrite(getProcessCard, (context) => reviseProcessCard(context, request.params.id, request.body)),
  );

  app.post('/process-cards/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getProcessCard, (context) => archiveProcessCard(context, request.params.id)),
  );
}
