import { sql } from 'kysely';
import { connectDatabase } from '../../src/database/connection';
import { MAX_STATEMENT_COUNT } from '../../src/database/prepared-statements';
import { SILENT_LOGGER } from '../support/silent-logger';
import { cloneTemplate } from '../support/test-databases';

let databaseUrl;
let database;
beforeAll(async () => {
  databaseUrl = await cloneTemplate();
});
beforeEach(() => {
  database = connectDatabase(databaseUrl, SILENT_LOGGER);
});
afterEach(() => database.destroy());

async function countPreparedStatements() {
  const { rows } = await sql`select count(*) from pg_prepared_statements where parameter_types <> '{}'`.execute(
    database,
  );
  return rows[0].count;
}

test('a repeated statement is prepared once', async () => {
  for (const value of ['first', 'second']) await sql`select ${value}::text`.execute(database);

  expect(await countPreparedStatements()).toBe(1);
});

test('a connection with too many prepared statements is replaced', async () => {
  for (let index = 0; index <= MAX_STATEMENT_COUNT; index++)
    await sql`select ${sql.lit(index)} + ${1}`.execute(database);

  expect(await countPreparedStatements()).toBe(0);
});

test('a statement fails only once after a migration changes its columns', async () => {
  const selectEpochs = () => sql`select * from feed_epoch limit ${1}`.execute(database);
  await selectEpochs();
  await sql`alter table feed_epoch add column added_column integer`.execute(database);

  await expect(selectEpochs()).rejects.toThrow('cached plan must not change result type');
  expect((await selectEpochs()).rows).toMatchObject([{ addedColumn: null }]);
});
