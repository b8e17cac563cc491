import type { SpreadsheetFormat } from '@plant-safety/domain/exports/export-schema';
import { canImportKind } from '@plant-safety/domain/imports/import-permissions';
import type { ImportKind, ImportResult } from '@plant-safety/domain/imports/import-schema';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import type { Language, User } from '@plant-safety/domain/users/user-schema';
import { getTranslator } from '@plant-safety/locales/translator';
import type { RequestContext } from '../../database/transaction-context';
import type { ExportFile } from '../exports/export-file';
import { writeSpreadsheet } from '../exports/spreadsheets/spreadsheet-writer';
import { insertImport, insertImportedAreas, lockForImport, type StoredImport } from './import-repository';
import { summarizeImport } from './import-summary';
import { courseImporter } from './importers/course-importer';
import { equipmentImporter } from './importers/equipment-importer';
import type { Importer } from './importers/importer-types';
import { riskPointImporter } from './importers/risk-point-importer';
import { routeImporter } from './importers/route-importer';
import { loadAreaResolver } from './matching/area-resolver';
import type { ImportFile } from './spreadsheets/sheet-types';
import { readImportTable, type ImportTable } from './tables/import-table';

const TEMPLATE_COLUMN_WIDTH = 24;

const IMPORTERS: Record<ImportKind, Importer<string>> = {
  equipment: equipmentImporter,
  'risk-points': riskPointImporter,
  routes: routeImporter,
  courses: courseImporter,
};

/** Returns the actor. */
export function authorizeImport({ actor }: RequestContext, kind: ImportKind): User {
  assertAllowed(canImportKind(actor, kind), actor, `import ${kind}`);
  return actor;
}

export function createTemplate(kind: ImportKind, format: SpreadsheetFormat, language: Language): ExportFile {
  const t = getTranslator(language);
  const importer = IMPORTERS[kind];
  const sheetName = t(`imports.kinds.${kind}.name`);
  const columns = Object.values(importer.columns).map((column) => ({
    header: column.getHeader(t),
    width: TEMPLATE_COLUMN_WIDTH,
    isText: true,
  }));
  const rows = importer.listExampleRows(t).map((row) => Object.keys(importer.columns).map((key) => row[key] ?? null));
  const content = writeSpreadsheet({ sheetName, columns, rowBatches: [rows] }, format);
  return { nameParts: [sheetName, t('imports.template')], format, content };
}

export function parseImportFile(kind: ImportKind, file: ImportFile, language: Language): Promise<ImportTable> {
  return readImportTable(file, IMPORTERS[kind].columns, getTranslator(language));
}

export async function previewImport(
  context: RequestContext,
  kind: ImportKind,
  table: ImportTable,
): Promise<ImportResult> {
  authorizeImport(context, kind);
  const areas = await loadAreaResolver(context);
  const { changes } = await IMPORTERS[kind].planImport({ ...context, areas }, table.rows);
  return summarizeImport(table, changes, areas.missingAreas);
}

/** Stores every row, or none when a row has an error. */
export async function applyImport(
  context: RequestContext,
  kind: ImportKind,
  table: ImportTable,
): Promise<StoredImport> {
  authorizeImport(context, kind);
  const { transaction, commandId, now } = context;
  const importer = IMPORTERS[kind];
  await lockForImport(context, importer.table);
  const areas = await loadAreaResolver(context);
  const plan = await importer.planImport({ ...context, areas }, table.rows);
  const result = summarizeImport(table, plan.changes, areas.missingAreas);
  if (result.errorCount === 0) {
    await insertImportedAreas(transaction, areas.missingAreas, now);
    await plan.saveRecords();
  }
  const storedImport = { id: commandId, kind, result };
  await insertImport(transaction, storedImport, now);
  return storedImport;
}
