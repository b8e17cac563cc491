import { areaInputSchema, areaSchema, areaUpdateSchema } from '@plant-safety/domain/areas/area-schema';
import { createPageSchema, listFilterSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getArea, listAreas } from './area-repository';
import { archiveArea, createArea, updateArea } from './area-service';

export function registerAreaRoutes(app: HttpApp): void {
  const response = { 200: areaSchema };

  app.get(
    '/areas',
    { schema: { querystring: listFilterSchema, response: { 200: createPageSchema(areaSchema) } } },
    (request) => request.runRead(({ transaction }) => listAreas(transaction, request.query)),
  );

  app.get('/areas/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getArea(transaction, request.params.id)),
  );

  app.post('/areas', { schema: { body: areaInputSchema, response } }, (request) =>
    request.runWrite(getArea, (context) => createArea(context, request.body)),
  );

  app.patch('/areas/:id', { schema: { params, body: areaUpdateSchema, response } }, (request) =>
    request.runWrite(getArea, (context) => updateArea(context, request.params.id, request.body)),
  );

  app.post('/areas/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getArea, (context) => archiveArea(context, request.params.id)),
  );
}
