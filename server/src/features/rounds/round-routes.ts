import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import {
  resultFilterSchema,
  resultInputSchema,
  resultSchema,
  roundFilterSchema,
  roundSchema,
  roundSubmissionSchema,
  trendSchema,
} from '@plant-safety/domain/rounds/round-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { listResults } from './result-repository';
import { getRound, listRounds } from './round-repository';
import { listEquipmentTrends, recordResult, submitRound } from './round-service';

export function registerRoundRoutes(app: HttpApp): void {
  const response = { 200: roundSchema };

  app.get(
    '/rounds',
    { schema: { querystring: roundFilterSchema, response: { 200: createPageSchema(roundSchema) } } },
    (request) => request.runRead(({ transaction }) => listRounds(transaction, request.query)),
  );

  app.get('/rounds/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getRound(transaction, request.params.id)),
  );

  app.post('/rounds/:id/results', { schema: { params, body: resultInputSchema, response } }, (request) =>
    request.runWrite(getRound, (context) => recordResult(context, request.params.id, request.body)),
  );

  app.post('/rounds/:id/submit', { schema: { params, body: roundSubmissionSchema, response } }, (request) =>
    request.runWrite(getRound, (context) => submitRound(context, request.params.id, request.body)),
  );

  app.get(
    '/results',
    { schema: { querystring: resultFilterSchema, response: { 200: createPageSchema(resultSchema) } } },
    (request) => request.runRead(({ transaction }) => listResults(transaction, request.query)),
  );

  app.get('/equipment/:id/trends', { schema: { params, response: { 200: trendSchema.array() } } }, (request) =>
    request.runRead((context) => listEquipmentTrends(context, request.params.id)),
  );
}
