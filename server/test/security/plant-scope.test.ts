import { ROLES } from '@plant-safety/domain/users/user-schema';
import { setUpServer } from '../support/server-setup';
import { listTables, listUndeniedTables, tryRowCopy, tryStatement } from './database-queries';
import { createPopulatedPlant } from './security-fixtures';

const HAS_PLANT_ID = "exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'plant_id')";
const IS_ACCESSIBLE = `(has_any_column_privilege('plant_safety_app', oid, 'select, insert, update')
  or has_table_privilege('plant_safety_app', oid, 'delete'))`;

const server = setUpServer();
let plant;
let plantTables;
let foreignScope;
beforeAll(async () => {
  plant = await createPopulatedPlant(server);
  plantTables = await listTables(server, HAS_PLANT_ID);
  // With every role and the id of the records' owner, only the plant differs.
  foreignScope = { plantId: (await server.createPlant()).id, userId: plant.worker.id, roles: [...ROLES, 'job'] };
});

describe('the catalog', () => {
  test('has row-level security on every accessible table but the feed epoch', async () => {
    expect(await listTables(server, `${IS_ACCESSIBLE} and not relrowsecurity`)).toEqual(['feed_epoch']);
  });

  test('has only three accessible tables without plant_id', async () => {
    expect(await listTables(server, `${IS_ACCESSIBLE} and not ${HAS_PLANT_ID}`)).toEqual([
      'feed_epoch',
      'idempotency_keys',
      'plants',
    ]);
  });

  test('has no second permissive policy, which would widen the plant scope', async () => {
    const condition = '(select count(*) from pg_policy where polrelid = pg_class.oid and polpermissive) > 1';

    expect(await listTables(server, condition)).toEqual([]);
  });

  test('includes plant_id in every foreign key between plant tables', async () => {
    const constraints = await server.queryDatabase(
      `select conname from pg_constraint
       where contype = 'f' and conrelid::regclass::text = any($1) and confrelid::regclass::text = any($1)
         and pg_get_constraintdef(oid) not like '%plant_id%REFERENCES%plant_id%'`,
      [plantTables],
    );

    expect(constraints).toEqual([]);
  });

  test('gives the application role no login and no way around the policies', async () => {
    const roles = await server.queryDatabase(
      "select rolcanlogin, rolsuper, rolbypassrls from pg_roles where rolname = 'plant_safety_app'",
    );

    expect(roles).toEqual([{ rolcanlogin: false, rolsuper: false, rolbypassrls: false }]);
  });

  test('has no security definer function in which a temporary table can replace a table', async () => {
    const functions = await server.queryDatabase(`
      select proname from pg_proc
      where pronamespace = current_schema()::regnamespace and prosecdef and prosqlbody is null
        and coalesce(array_to_string(proconfig, ' '), '') not like '%search_path=%, pg_temp%'`);

    expect(functions).toEqual([]);
  });
});

test('the test plant has a row in every table, so that no denial below is vacuous', async () => {
  const queries = plantTables.map(
    (table) => `select '${table}' as name where not exists (select from ${table} where plant_id = $1)`,
  );

  expect(await server.queryDatabase(queries.join(' union all '), [plant.id])).toEqual([]);
});

describe('the application role in another plant', () => {
  test.each([
    ['reads', (table) => `select from ${table}`],
    ['updates', (table) => `update ${table} set plant_id = plant_id`],
    ['deletes', (table) => `delete from ${table}`],
  ])('%s no row of the plant', async (_action, buildStatement) => {
    const tryTable = (table) =>
      tryStatement(server, foreignScope, `${buildStatement(table)} where plant_id = '${plant.id}'`);

    expect(await listUndeniedTables(plantTables, tryTable)).toEqual([]);
  });

  test('inserts no row into the plant', async () => {
    const tryTable = (table) => tryRowCopy(server, foreignScope, table, { sourcePlantId: plant.id });

    expect(await listUndeniedTables(plantTables, tryTable)).toEqual([]);
  });

  test.each(['select from plants', 'update plants set name = name'])('cannot %s for the plant', async (statement) => {
    expect(await tryStatement(server, foreignScope, `${statement} where id = '${plant.id}'`)).toBe('denied');
  });
});

test('the application role without a plant reads no row', async () => {
  const tryTable = (table) => tryStatement(server, { roles: ROLES }, `select from ${table}`);

  expect(await listUndeniedTables([...plantTables, 'plants', 'idempotency_keys'], tryTable)).toEqual([]);
});
