import {
  maintenancePlanFilterSchema,
  maintenancePlanInputSchema,
  maintenancePlanSchema,
  maintenancePlanUpdateSchema,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getMaintenancePlan, listMaintenancePlans } from './maintenance-plan-repository';
import { archiveMaintenancePlan, createMaintenancePlan, updateMaintenancePlan } from './maintenance-plan-service';

export function registerMaintenancePlanRoutes(app: HttpApp): void {
  const response = { 200: maintenancePlanSchema };
  const pageResponse = { 200: createPageSchema(maintenancePlanSchema) };

  app.get(
    '/maintenance-plans',
    { schema: { querystring: maintenancePlanFilterSchema, response: pageResponse } },
    (request) => request.runRead(({ transaction }) => listMaintenancePlans(transaction, request.query)),
  );

  app.get('/maintenance-plans/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getMaintenancePlan(transaction, request.params.id)),
  );

  app.post('/maintenance-plans', { schema: { body: maintenancePlanInputSchema, response } }, (request) =>
    request.runWrite(getMaintenancePlan, (context) => createMaintenancePlan(context, request.body)),
  );

  app.patch('/maintenance-plans/:id', { schema: { params, body: maintenancePlanUpdateSchema, response } }, (request) =>
    request.runWrite(getMaintenancePlan, (context) => updateMaintenancePlan(context, request.params.id, request.body)),
  );

  app.post('/maintenance-plans/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getMaintenancePlan, (context) => archiveMaintenancePlan(context, request.params.id)),
  );
}
