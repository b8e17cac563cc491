import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import {
  routeFilterSchema,
  routeInputSchema,
  routeSchema,
  routeUpdateSchema,
} from '@plant-safety/domain/routes/route-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getRoute, listRoutes } from './route-repository';
import { archiveRoute, createRoute, updateRoute } from './route-service';

export function registerRouteRoutes(app: HttpApp): void {
  const response = { 200: routeSchema };

  app.get(
    '/routes',
    { schema: { querystring: routeFilterSchema, response: { 200: createPageSchema(routeSchema) } } },
    (request) => request.runRead(({ transaction }) => listRoutes(transaction, request.query)),
  );

  app.get('/routes/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getRoute(transaction, request.params.id)),
  );

  app.post('/routes', { schema: { body: routeInputSchema, response } }, (request) =>
    request.runWrite(getRoute, (context) => createRoute(context, request.body)),
  );

  app.patch('/routes/:id', { schema: { params, body: routeUpdateSchema, response } }, (request) =>
    request.runWrite(getRoute, (context) => updateRoute(context, request.params.id, request.body)),
  );

  app.post('/routes/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getRoute, (context) => archiveRoute(context, request.params.id)),
  );
}
