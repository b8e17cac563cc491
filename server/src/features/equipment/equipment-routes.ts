import {
  equipmentFilterSchema,
  equipmentInputSchema,
  equipmentSchema,
  equipmentUpdateSchema,
} from '@plant-safety/domain/equipment/equipment-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getEquipment, listEquipment } from './equipment-repository';
import { archiveEquipment, createEquipment, updateEquipment } from './equipment-service';

export function registerEquipmentRoutes(app: HttpApp): void {
  const response = { 200: equipmentSchema };

  app.get(
    '/equipment',
    { schema: { querystring: equipmentFilterSchema, response: { 200: createPageSchema(equipmentSchema) } } },
    (request) => request.runRead(({ transaction }) => listEquipment(transaction, request.query)),
  );

  app.get('/equipment/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getEquipment(transaction, request.params.id)),
  );

  app.post('/equipment', { schema: { body: equipmentInputSchema, response } }, (request) =>
    request.runWrite(getEquipment, (context) => createEquipment(context, request.body)),
  );

  app.patch('/equipment/:id', { schema: { params, body: equipmentUpdateSchema, response } }, (request) =>
    request.runWrite(getEquipment, (context) => updateEquipment(context, request.params.id, request.body)),
  );

  app.post('/equipment/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getEquipment, (context) => archiveEquipment(context, request.params.id)),
  );
}
