import { gasTestInputSchema } from '@plant-safety/domain/permits/gas-test-schema';
import {
  entryInputSchema,
  measureCheckSchema,
  permitFilterSchema,
  permitInputSchema,
  permitNoteSchema,
  permitStartSchema,
  permitSubmissionSchema,
  permitSuspensionSchema,
  permitUpdateSchema,
} from '@plant-safety/domain/permits/permit-inputs';
import { permitSchema } from '@plant-safety/domain/permits/permit-schema';
import { idSchema, reasonInputSchema } from '@plant-safety/domain/records/field-schemas';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { approvePermit, cancelPermit, rejectPermit, releasePermit } from './permit-decision-service';
import { createPermit, submitPermit, updatePermit } from './permit-draft-service';
import { recordEntry, recordGasTest } from './permit-observation-service';
import { getPermit, listPermits } from './permit-repository';
import { checkMeasure, closePermit, resumePermit, startPermit, suspendPermit } from './permit-service';

export function registerPermitRoutes(app: HttpApp): void {
  const response = { 200: permitSchema };

  app.get(
    '/permits',
    { schema: { querystring: permitFilterSchema, response: { 200: createPageSchema(permitSchema) } } },
    (request) => request.runRead(({ transaction }) => listPermits(transaction, request.query)),
  );

  app.get('/permits/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getPermit(transaction, request.params.id)),
  );

  app.post('/permits', { schema: { body: permitInputSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => createPermit(context, request.body)),
  );

  app.patch('/permits/:id', { schema: { params, body: permitUpdateSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => updatePermit(context, request.params.id, request.body)),
  );

  app.put(
    '/permits/:id/measures/:measureId',
    { schema: { params: params.extend({ measureId: idSchema }), body: measureCheckSchema, response } },
    (request) =>
      request.runWrite(getPermit, (context) =>
        checkMeasure(context, request.params.id, request.params.measureId, request.body),
      ),
  );

  app.post('/permits/:id/gas-tests', { schema: { params, body: gasTestInputSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => recordGasTest(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/entries', { schema: { params, body: entryInputSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => recordEntry(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/submit', { schema: { params, body: permitSubmissionSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => submitPermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/approve', { schema: { params, body: permitNoteSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => approvePermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/reject', { schema: { params, body: reasonInputSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => rejectPermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/cancel', { schema: { params, body: permitNoteSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => cancelPermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/start', { schema: { params, body: permitStartSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => startPermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/suspend', { schema: { params, body: permitSuspensionSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => suspendPermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/release', { schema: { params, body: permitNoteSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => releasePermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/resume', { schema: { params, body: permitNoteSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => resumePermit(context, request.params.id, request.body)),
  );

  app.post('/permits/:id/close', { schema: { params, body: permitNoteSchema, response } }, (request) =>
    request.runWrite(getPermit, (context) => closePermit(context, request.params.id, request.body)),
  );
}
