import { assertPrintedPermitCount, MAX_PRINTED_PERMIT_COUNT } from '@plant-safety/domain/exports/export-limits';
import { assertCanExportRecords } from '@plant-safety/domain/exports/export-permissions';
import type { ExportFilter } from '@plant-safety/domain/exports/export-schema';
import { readBatches } from '../batch-reader';
import { loadExportContext, type ReadRunner } from '../export-context';
import type { ExportFile } from '../export-file';
import { listPeriodDates, resolveFilter } from '../export-filter';
import { countLedgerRows, getPermitRow, listPermitBatch } from '../export-repository';
import { renderForms } from './form-renderer';
import type { Form } from './form-types';
import { buildPermitForm } from './permit-form';

const BATCH_SIZE = 50;

export async function exportPermitForm(runRead: ReadRunner, permitId: string): Promise<ExportFile> {
  const { permit, exportContext } = await runRead(async (context) => ({
    permit: await getPermitRow(context.transaction, permitId),
    exportContext: await loadExportContext(context),
  }));
  const content = await renderForms(permit.number, [buildPermitForm(permit, exportContext)], exportContext);
  return { nameParts: [permit.number], format: 'pdf', content };
}

/** The permits of the permit ledger with the same filter, earliest first. */
export async function exportPermitForms(runRead: ReadRunner, requestedFilter: ExportFilter): Promise<ExportFile> {
  const { filter, exportContext } = await runRead(async (context) => {
    assertCanExportRecords(context.actor);
    const exportContext = await loadExportContext(context);
    const filter = await resolveFilter(context.transaction, requestedFilter, exportContext.timeZone);
    assertPrintedPermitCount(await countLedgerRows(context.transaction, 'permits', filter, MAX_PRINTED_PERMIT_COUNT));
    return { filter, exportContext };
  });
  const forms: Form[] = [];
  for await (const permits of readBatches(runRead, listPermitBatch, { ...filter, limit: BATCH_SIZE })) {
    forms.push(...permits.map((permit) => buildPermitForm(permit, exportContext)));
  }
  const title = exportContext.t('permits.title');
  const content = await renderForms(title, forms.reverse(), exportContext);
  return { nameParts: [title, ...listPeriodDates(filter, exportContext.timeZone)], format: 'pdf', content };
}
