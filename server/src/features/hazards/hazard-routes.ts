import {
  hazardAssignmentSchema,
  hazardCompletionSchema,
  hazardFilterSchema,
  hazardInputSchema,
  hazardRegradingSchema,
  hazardSchema,
  hazardVerificationSchema,
} from '@plant-safety/domain/hazards/hazard-schema';
import { queuedInputSchema, reasonInputSchema } from '@plant-safety/domain/records/field-schemas';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getHazard, listHazards } from './hazard-repository';
import {
  assignHazard,
  completeHazardFix,
  regradeHazard,
  rejectHazard,
  reportHazard,
  startHazardFix,
  verifyHazard,
} from './hazard-service';

export function registerHazardRoutes(app: HttpApp): void {
  const response = { 200: hazardSchema };

  app.get(
    '/hazards',
    { schema: { querystring: hazardFilterSchema, response: { 200: createPageSchema(hazardSchema) } } },
    (request) => request.runRead(({ transaction }) => listHazards(transaction, request.query)),
  );

  app.get('/hazards/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getHazard(transaction, request.params.id)),
  );

  app.post('/hazards', { schema: { body: hazardInputSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => reportHazard(context, request.body)),
  );

  app.post('/hazards/:id/assign', { schema: { params, body: hazardAssignmentSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => assignHazard(context, request.params.id, request.body)),
  );

  app.post('/hazards/:id/regrade', { schema: { params, body: hazardRegradingSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => regradeHazard(context, request.params.id, request.body)),
  );

  app.post('/hazards/:id/reject', { schema: { params, body: reasonInputSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => rejectHazard(context, request.params.id, request.body)),
  );

  app.post('/hazards/:id/start', { schema: { params, body: queuedInputSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => startHazardFix(context, request.params.id, request.body)),
  );

  app.post('/hazards/:id/complete', { schema: { params, body: hazardCompletionSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => completeHazardFix(context, request.params.id, request.body)),
  );

  app.post('/hazards/:id/verify', { schema: { params, body: hazardVerificationSchema, response } }, (request) =>
    request.runWrite(getHazard, (context) => verifyHazard(context, request.params.id, request.body)),
  );
}
