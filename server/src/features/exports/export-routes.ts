import { LEDGER_RESOURCES, ledgerQuerySchema } from '@plant-safety/domain/exports/export-schema';
import type { FastifyRequest } from 'fastify';
import type { HttpApp } from '../../http/route-types';
import type { ReadRunner } from './export-context';
import { sendExportFile } from './export-file';
import { exportLedger } from './ledgers/ledger-service';

function getReadRunner(request: FastifyRequest): ReadRunner {
  return (read) => request.runRead(read);
}

export function registerExportRoutes(app: HttpApp): void {
  for (const resource of LEDGER_RESOURCES) {
    app.get(`/exports/${resource}`, { schema: { querystring: ledgerQuerySchema } }, async (request, reply) =>
      sendExportFile(reply, await exportLedger(getReadRunner(request), resource, request.query)),
    );
  }
}
