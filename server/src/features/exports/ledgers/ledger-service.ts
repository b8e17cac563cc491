import { assertLedgerRowCount, MAX_LEDGER_ROW_COUNT } from '@plant-safety/domain/exports/export-limits';
import { assertCanExportRecords } from '@plant-safety/domain/exports/export-permissions';
import type { LedgerQuery, LedgerResource } from '@plant-safety/domain/exports/export-schema';
import { loadExportContext, type ReadRunner } from '../export-context';
import type { ExportFile } from '../export-file';
import { listPeriodDates, resolveFilter } from '../export-filter';
import { countLedgerRows } from '../export-repository';
import { writeSpreadsheet } from '../spreadsheets/spreadsheet-writer';
import type { Table } from '../spreadsheets/table-types';
import { createEquipmentLedger } from './equipment-ledger';
import { createHazardLedger } from './hazard-ledger';
import type { LedgerRequest } from './ledger-table';
import { createPermitLedger } from './permit-ledger';
import { createResultLedger } from './result-ledger';
import { createRiskPointLedger } from './risk-point-ledger';
import { createTrainingLedger } from './training-ledger';
import { createWorkOrderLedger } from './work-order-ledger';

const LEDGER_FACTORIES: Record<LedgerResource, (request: LedgerRequest) => Table> = {
  equipment: createEquipmentLedger,
  hazards: createHazardLedger,
  permits: createPermitLedger,
  results: createResultLedger,
  'risk-points': createRiskPointLedger,
  'training-records': createTrainingLedger,
  'work-orders': createWorkOrderLedger,
};

/** All validation precedes the first byte. The rows are read while the returned stream is consumed. */
export async function exportLedger(
  runRead: ReadRunner,
  resource: LedgerResource,
  { format, type, ...commonFilter }: LedgerQuery,
): Promise<ExportFile> {
  const requestedFilter = resource === 'permits' ? { ...commonFilter, type } : commonFilter;
  const request = await runRead(async (context): Promise<LedgerRequest> => {
    assertCanExportRecords(context.actor);
    const exportContext = await loadExportContext(context);
    const filter = await resolveFilter(context.transaction, requestedFilter, exportContext.timeZone);
    assertLedgerRowCount(await countLedgerRows(context.transaction, resource, filter, MAX_LEDGER_ROW_COUNT));
    return { ...exportContext, runRead, filter };
  });
  const table = LEDGER_FACTORIES[resource](request);
  const nameParts = [table.sheetName, ...listPeriodDates(request.filter, request.timeZone)];
  return { nameParts, format, content: writeSpreadsheet(table, format) };
}
