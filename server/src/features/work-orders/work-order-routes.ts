import { queuedInputSchema } from '@plant-safety/domain/records/field-schemas';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import {
  maintenanceSummarySchema,
  workOrderAssignmentSchema,
  workOrderCancellationSchema,
  workOrderCompletionSchema,
  workOrderEntryInputSchema,
  workOrderFilterSchema,
  workOrderInputSchema,
  workOrderSchema,
  workOrderVerificationSchema,
} from '@plant-safety/domain/work-orders/work-order-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { cancelWorkOrder, verifyWorkOrder } from './work-order-closure-service';
import { getWorkOrder, listWorkOrders } from './work-order-repository';
import {
  assignWorkOrder,
  completeWorkOrder,
  createWorkOrder,
  getMaintenanceSummary,
  logWorkOrderEntry,
  startWorkOrder,
} from './work-order-service';

export function registerWorkOrderRoutes(app: HttpApp): void {
  const response = { 200: workOrderSchema };

  app.get(
    '/work-orders',
    { schema: { querystring: workOrderFilterSchema, response: { 200: createPageSchema(workOrderSchema) } } },
    (request) => request.runRead(({ transaction }) => listWorkOrders(transaction, request.query)),
  );

  app.get('/work-orders/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getWorkOrder(transaction, request.params.id)),
  );

  app.get(
    '/equipment/:id/maintenance-summary',
    { schema: { params, response: { 200: maintenanceSummarySchema } } },
    (request) => request.runRead((context) => getMaintenanceSummary(context, request.params.id)),
  );

  app.post('/work-orders', { schema: { body: workOrderInputSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => createWorkOrder(context, request.body)),
  );

  app.post('/work-orders/:id/assign', { schema: { params, body: workOrderAssignmentSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => assignWorkOrder(context, request.params.id, request.body)),
  );

  app.post('/work-orders/:id/start', { schema: { params, body: queuedInputSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => startWorkOrder(context, request.params.id, request.body)),
  );

  app.post('/work-orders/:id/entries', { schema: { params, body: workOrderEntryInputSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => logWorkOrderEntry(context, request.params.id, request.body)),
  );

  app.post('/work-orders/:id/complete', { schema: { params, body: workOrderCompletionSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => completeWorkOrder(context, request.params.id, request.body)),
  );

  app.post('/work-orders/:id/verify', { schema: { params, body: workOrderVerificationSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => verifyWorkOrder(context, request.params.id, request.body)),
  );

  app.post('/work-orders/:id/cancel', { schema: { params, body: workOrderCancellationSchema, response } }, (request) =>
    request.runWrite(getWorkOrder, (context) => cancelWorkOrder(context, request.params.id, request.body)),
  );
}
