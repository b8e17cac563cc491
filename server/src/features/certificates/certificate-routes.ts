import {
  certificateFilterSchema,
  certificateInputSchema,
  certificateSchema,
  certificateUpdateSchema,
} from '@plant-safety/domain/certificates/certificate-schema';
import { createPageSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getCertificate, listCertificates } from './certificate-repository';
import { archiveCertificate, createCertificate, updateCertificate } from './certificate-service';

export function registerCertificateRoutes(app: HttpApp): void {
  const response = { 200: certificateSchema };

  app.get(
    '/certificates',
    { schema: { querystring: certificateFilterSchema, response: { 200: createPageSchema(certificateSchema) } } },
    (request) => request.runRead(({ transaction }) => listCertificates(transaction, request.query)),
  );

  app.get('/certificates/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getCertificate(transaction, request.params.id)),
  );

  app.post('/certificates', { schema: { body: certificateInputSchema, response } }, (request) =>
    request.runWrite(getCertificate, (context) => createCertificate(context, request.body)),
  );

  app.patch('/certificates/:id', { schema: { params, body: certificateUpdateSchema, response } }, (request) =>
    request.runWrite(getCertificate, (context) => updateCertificate(context, request.params.id, request.body)),
  );

  app.post('/certificates/:id/archive', { schema: { params, response } }, (request) =>
    request.runWrite(getCertificate, (context) => archiveCertificate(context, request.params.id)),
  );
}
