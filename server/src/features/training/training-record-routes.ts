import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import {
  attemptInputSchema,
  trainingRecordFilterSchema,
  trainingRecordSchema,
} from '@plant-safety/domain/training/training-record-schema';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getTrainingRecord, listTrainingRecords } from './training-record-repository';
import { gradeAttempt } from './training-record-service';

export function registerTrainingRecordRoutes(app: HttpApp): void {
  const response = { 200: trainingRecordSchema };

  app.post('/courses/:id/attempts', { schema: { params, body: attemptInputSchema, response } }, (request) =>
    request.runWrite(getTrainingRecord, (context) => gradeAttempt(context, request.params.id, request.body)),
  );

  app.get(
    '/training-records',
    { schema: { querystring: trainingRecordFilterSchema, response: { 200: createPageSchema(trainingRecordSchema) } } },
    (request) => request.runRead(({ transaction }) => listTrainingRecords(transaction, request.query)),
  );

  app.get('/training-records/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getTrainingRecord(transaction, request.params.id)),
  );
}
