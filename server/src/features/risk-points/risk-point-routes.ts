import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import {
  riskPointFilterSchema,
  riskPointInputSchema,
  riskPointSchema,
  riskPointUpdateSchema,
} from '@plant-safety/domain/risk-points/risk-point-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getRiskPoint, listRiskPoints } from './risk-point-repository';
import { archiveRiskPoint, createRiskPoint, updateRiskPoint } from './risk-point-service';

export function registerRiskPointRoutes(app: HttpApp): void {
  const response = { 200: riskPointSchema };

  app.get(
    '/risk-points',
    { schema: { querystring: riskPointFilterSchema, response: { 200: createPageSchema(riskPointSchema) } } },
    (request) => request.runRead(({ transaction }) => listRiskPoints(transaction, request.query)),
  );

  app.get('/risk-points/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getRiskPoint(transaction, request.params.id)),
  );

  app.post('/risk-points', { schema: { body: riskPointInputSchema, response } }, (request) =>
    request.runWrite(getRiskPoint, (context) => createRiskPoint(context, request.body)),
  );

  app.patch('/risk-points/:id', { schema: { params, body: riskPointUpdateSchema, response } }, (request) =>
    request.runWrite(getRiskPoint, (context) => updateRiskPoint(context, request.params.id, request.body)),
  );

  app.post('/risk-points/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getRiskPoint, (context) => archiveRiskPoint(context, request.params.id)),
  );
}
