import { Client } from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';

/** Runs `callback` with a client of the table owner, in a transaction that is never committed. */
async function runTransaction(server, callback) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  try {
    await client.query('begin');
    return await callback(client);
  } finally {
    await client.end();
  }
}

function enterScope(client, { plantId = '', userId = '', roles = [] }) {
  return client.query(
    `select set_config('role', 'plant_safety_app', true), set_config('app.plant_id', $1, true),
       set_config('app.user_id', $2, true), set_config('app.roles', $3, true)`,
    [plantId, userId, roles.join()],
  );
}

function getOutcome(resultPromise) {
  return resultPromise.then(
    ({ rowCount }) => (rowCount > 0 ? 'allowed' : 'denied'),
    (error) => (error.code === INSUFFICIENT_PRIVILEGE ? 'denied' : error.message),
  );
}

/** Runs `statement` as the application role. It is denied when it lacks a privilege or matches no row. */
export function tryStatement(server, scope, statement) {
  return runTransaction(server, async (client) => {
    await enterScope(client, scope);
    return getOutcome(client.query(statement));
  });
}

/** Inserts a copy of a row of `sourcePlantId`. Policies precede unique indexes, so a duplicate key means allowed. */
export function tryRowCopy(server, scope, table, { sourcePlantId = scope.plantId, overrides = {} } = {}) {
  return runTransaction(server, async (client) => {
    const { rows } = await client.query(
      `select to_jsonb(source) as row, (
         select string_agg(quote_ident(attname), ',') from pg_attribute
         where attrelid = $2::regclass and attnum > 0 and not attisdropped and attgenerated = '' and attidentity = ''
       ) as columns
       from ${table} as source where plant_id = $1 limit 1`,
      [sourcePlantId, table],
    );
    const [{ row, columns }] = rows;
    await enterScope(client, scope);
    const statement = `insert into ${table} (${columns}) select ${columns} from jsonb_populate_record(null::${table}, $1)`;
    const outcome = await getOutcome(client.query(statement, [{ ...row, ...overrides }]));
    return outcome.startsWith('duplicate key') ? 'allowed' : outcome;
  });
}

/** `condition` reads pg_class. */
export async function listTables(server, condition = 'true') {
  const rows = await server.queryDatabase(`
    select relname from pg_class
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p', 'v', 'm') and (${condition})`);
  return rows.map(({ relname }) => relname).sort();
}

/** The tables for which `getTableOutcome` is not `denied`, each with its outcome. */
export async function listUndeniedTables(tables, getTableOutcome) {
  const undeniedTables = [];
  for (const table of tables) {
    const outcome = await getTableOutcome(table);
    if (outcome !== 'denied') undeniedTables.push(`${table}: ${outcome}`);
  }
  return undeniedTables;
}
