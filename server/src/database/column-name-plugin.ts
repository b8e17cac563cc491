import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/**
 * Converts column names once per result instead of once per row, and leaves JSON values unchanged: a query that builds
 * JSON names its keys in camel case.
 */
export class ColumnNamePlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const names = Object.keys(result.rows[0] ?? {}).map((column) => ({ column, field: this.camelCase(column) }));
    // Copies of one object share their hidden class, which makes them faster to fill and to serialize.
    const emptyRecord: UnknownRow = Object.fromEntries(names.map(({ field }) => [field, null]));
    const rows = result.rows.map((row) => {
      const record = { ...emptyRecord };
      for (const { column, field } of names) record[field] = row[column];
      return record;
    });
    return { ...result, rows };
  }
}
