import {
  exportFilterSchema,
  labelFilterSchema,
  LEDGER_RESOURCES,
  ledgerQuerySchema,
} from '@plant-safety/domain/exports/export-schema';
import type { FastifyRequest } from 'fastify';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import type { ServerDependencies } from '../../server-dependencies';
import type { ReadRunner } from './export-context';
import { sendExportFile } from './export-file';
import { exportHazardForm } from './forms/hazard-form-service';
import { exportPermitForm, exportPermitForms } from './forms/permit-form-service';
import { exportLabels } from './labels/label-service';
import { exportLedger } from './ledgers/ledger-service';

function getReadRunner(request: FastifyRequest): ReadRunner {
  return (read) => request.runRead(read);
}

export function registerExportRoutes(app: HttpApp, dependencies: ServerDependencies): void {
  for (const resource of LEDGER_RESOURCES) {
    app.get(`/exports/${resource}`, { schema: { querystring: ledgerQuerySchema } }, async (request, reply) =>
      sendExportFile(reply, await exportLedger(getReadRunner(request), resource, request.query)),
    );
  }

  app.get('/exports/permit-forms', { schema: { querystring: exportFilterSchema } }, async (request, reply) =>
    sendExportFile(reply, await exportPermitForms(getReadRunner(request), request.query)),
  );

  app.get('/exports/labels', { schema: { querystring: labelFilterSchema } }, async (request, reply) =>
    sendExportFile(reply, await exportLabels(getReadRunner(request), request.query)),
  );

  app.get('/permits/:id/pdf', { schema: { params } }, async (request, reply) =>
    sendExportFile(reply, await exportPermitForm(getReadRunner(request), request.params.id)),
  );

  app.get('/hazards/:id/pdf', { schema: { params } }, async (request, reply) =>
    sendExportFile(reply, await exportHazardForm(getReadRunner(request), request.params.id, dependencies)),
  );
}
