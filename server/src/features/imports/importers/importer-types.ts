import type { RecordChange } from '@plant-safety/domain/imports/import-schema';
import type { Translate } from '@plant-safety/locales/translator';
import type { Tables } from '../../../database/tables';
import type { RequestContext } from '../../../database/transaction-context';
import type { Cell } from '../../exports/spreadsheets/table-types';
import type { AreaResolver } from '../matching/area-resolver';
import type { ImportColumn } from '../tables/header-matcher';
import type { ImportRow } from '../tables/import-row';

export interface ImportContext extends RequestContext {
  areas: AreaResolver;
}

export interface ImportPlan {
  changes: RecordChange[];
  /** Valid only when no row has an error. */
  saveRecords(): Promise<void>;
}

export interface Importer<Column extends string> {
  /** The table whose rows an import locks. */
  table: keyof Tables;
  /** In the order of the template. */
  columns: Record<Column, ImportColumn>;
  listExampleRows(t: Translate): Partial<Record<Column, Cell>>[];
  /** Compares the rows with the stored records and adds errors to the rows. It writes nothing. */
  planImport(context: ImportContext, rows: ImportRow<Column>[]): Promise<ImportPlan>;
}
