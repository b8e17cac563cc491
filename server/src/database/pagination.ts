import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { idSchema, instantSchema } from '@plant-safety/domain/records/field-schemas';
import type { ListFilter, Page } from '@plant-safety/domain/records/list-schemas';
import { normalizeSearchText } from '@plant-safety/domain/search/search-text';
import type { Instant } from '@plant-safety/domain/time/instant';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

interface PageOptions<TimeColumn> {
  /** The sort key, and the column that `from` and `to` apply to. */
  timeColumn: TimeColumn;
  /** The text that `search` looks in. */
  searchExpressions: (string | RawBuilder<unknown>)[];
}

const cursorSchema = z.tuple([instantSchema, idSchema]);

function parseCursor(cursor: string): [Instant, string] {
  const result = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!result.success) throw new ValidationError('invalid_input', 'cursor is not a nextCursor value', 'cursor');
  return result.data;
}

function toTimestamp(bound: string, timeOfDay: string): RawBuilder<Instant> {
  if (bound.includes('T')) return sql`${bound}::timestamptz`;
  return sql`(select ${`${bound} ${timeOfDay}`}::timestamp at time zone time_zone from plants)`;
}

function listConditions(filter: Omit<ListFilter, 'limit'>, options: PageOptions<string>): RawBuilder<boolean>[] {
  const { cursor, from, to, search, ...columnFilters } = filter;
  const time = sql.ref(options.timeColumn);
  const conditions: RawBuilder<boolean>[] = [];
  for (const [column, value] of Object.entries(columnFilters)) {
    if (value !== undefined) conditions.push(sql`${sql.ref(column)} in (${sql.join([value].flat())})`);
  }
  if (from) conditions.push(sql`${time} >= ${toTimestamp(from, '00:00')}`);
  if (to) conditions.push(sql`${time} <= ${toTimestamp(to, '23:59:59.999')}`);
  if (cursor) {
    const [cursorTime, cursorId] = parseCursor(cursor);
    conditions.push(sql`(${time}, id) < (${cursorTime}, ${cursorId})`);
  }
  if (search) {
    const texts = options.searchExpressions.map((text) => (typeof text === 'string' ? sql.ref(text) : text));
    const searchText = sql`normalize_search_text(concat_ws('|', ${sql.join(texts)}))`;
    conditions.push(sql`strpos(${searchText}, ${normalizeSearchText(search)}) > 0`);
  }
  return conditions;
}

/**
 * Reads one page of a single-table query by keyset, newest first.
 * Each field that `filter` adds to `ListFilter` is compared with the column of the same name.
 */
export async function selectPage<
  Schema,
  Table extends keyof Schema,
  TimeColumn extends string,
  Row extends { id: string } & Record<TimeColumn, Instant>,
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, ...filter }: ListFilter,
  options: PageOptions<TimeColumn>,
): Promise<Page<Row>> {
  const rows = await query
    .where(({ and }) => and(listConditions(filter, options)))
    .orderBy(sql.ref(options.timeColumn), 'desc')
    .orderBy(sql.ref('id'), 'desc')
    // With a parameter, the planner assumes a tenth of the table and never reuses a plan.
    .limit(sql.lit(limit + 1))
    .execute();
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  if (!lastItem) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(`${lastItem[options.timeColumn]} ${lastItem.id}`).toString('base64url') };
}
