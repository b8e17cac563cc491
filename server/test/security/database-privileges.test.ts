import { ROLES } from '@plant-safety/domain/users/user-schema';
import { setUpServer } from '../support/server-setup';
import { listTables, tryRowCopy, tryStatement } from './database-queries';
import { ADMINS, EDITORS, MANAGERS } from './route-cases/route-case';
import { createPopulatedPlant } from './security-fixtures';

const server = setUpServer();
let plant;
let otherMember;
beforeAll(async () => {
  plant = await createPopulatedPlant(server);
  otherMember = await plant.addMember();
});

function getScope(user, roles = ROLES) {
  return { plantId: plant.id, userId: user.id, roles };
}

/** Tries each single role, as a member who has no part in any record. */
async function listAllowedRoles(tryScope) {
  const outcomes = await Promise.all(ROLES.map((role) => tryScope(getScope(otherMember, [role]))));
  const unexpectedError = outcomes.find((outcome) => !['allowed', 'denied'].includes(outcome));
  if (unexpectedError) throw new Error(unexpectedError);
  return ROLES.filter((_role, index) => outcomes[index] === 'allowed');
}

describe('role limits', () => {
  test.each([
    ['areas', ADMINS],
    ['user_areas', ADMINS],
    ['equipment', MANAGERS],
    ['maintenance_plans', MANAGERS],
    ['risk_points', EDITORS],
    ['risk_point_equipment', EDITORS],
    ['routes', EDITORS],
    ['route_assignees', EDITORS],
    ['route_checkpoints', EDITORS],
    ['rounds', EDITORS],
    ['certificates', EDITORS],
    ['courses', EDITORS],
    ['course_assignees', EDITORS],
    ['course_questions', EDITORS],
    ['course_answers', EDITORS],
    ['process_cards', EDITORS],
    ['parameters', EDITORS],
    ['parameter_versions', EDITORS],
    ['training_records', []],
    ['users', []],
    ['changes', []],
  ])('an insert into %s needs one of the roles %j', async (table, expectedRoles) => {
    expect(await listAllowedRoles((scope) => tryRowCopy(server, scope, table))).toEqual(expectedRoles);
  });

  test.each([
    ['select from plant_invites', ADMINS],
    ['select from course_answers', EDITORS],
    ['update plants set name = name', ADMINS],
    ["update users set roles = '{admin}' where id = current_user_id()", ADMINS],
    ['update users set email = email', []],
    ['update areas set name = name', ADMINS],
    ["update equipment set name = 'Renamed'", MANAGERS],
    ["update equipment set status = 'stopped'", ROLES],
    ['update maintenance_plans set interval_days = 60', MANAGERS],
    ['update risk_points set name = name', EDITORS],
    ['update routes set paused = true', EDITORS],
    ["update certificates set expires_on = '2099-01-01'", EDITORS],
    ['update courses set pass_mark = 1', EDITORS],
    ['update process_cards set name = name', EDITORS],
    ['update feed_epoch set epoch = epoch', []],
    ['delete from user_areas', ADMINS],
    ['delete from route_assignees', EDITORS],
    ['delete from risk_point_equipment', EDITORS],
    ['delete from course_assignees', EDITORS],
    ['delete from course_questions', EDITORS],
  ])('%s needs one of the roles %j', async (statement, expectedRoles) => {
    expect(await listAllowedRoles((scope) => tryStatement(server, scope, statement))).toEqual(expectedRoles);
  });

  test.each([
    ['hazard_events', 'rejected', ['supervisor', 'ehs']],
    ['hazard_events', 'completed', []],
    ['hazard_events', 'verified', ['supervisor']],
    ['hazard_events', 'escalated', []],
    ['work_order_events', 'completed', []],
    ['work_order_events', 'verified', ['supervisor']],
    ['permit_events', 'approved', []],
    ['permit_events', 'started', []],
    ['permit_events', 'released', []],
    ['permit_events', 'suspended', ROLES],
    ['permit_events', 'closed', ['supervisor']],
  ])(
    '%s accepts the action %s from an uninvolved member with one of the roles %j',
    async (table, action, expectedRoles) => {
      const overrides = { action, user_id: otherMember.id };

      expect(await listAllowedRoles((scope) => tryRowCopy(server, scope, table, { overrides }))).toEqual(expectedRoles);
    },
  );

  test.each([
    'hazard_events',
    'work_order_events',
    'work_order_entries',
    'work_order_parts',
    'permit_events',
    'permit_approvals',
    'permit_gas_tests',
    'permit_entries',
    'results',
    'process_card_revisions',
    'handovers',
    'files',
  ])("no role inserts into %s in another user's name", async (table) => {
    expect(await tryRowCopy(server, getScope(otherMember), table)).toBe('denied');
  });
});

describe('private records', () => {
  describe.each([
    ['notifications', 'user_id', []],
    ['idempotency_keys', 'user_id', []],
    ['changes', 'user_id', []],
    ['training_records', 'user_id', MANAGERS],
    ['training_responses', null, []],
  ])('%s', (table, ownerColumn, expectedRoles) => {
    const buildQuery = () => `select from ${table} ${ownerColumn ? `where ${ownerColumn} = '${plant.worker.id}'` : ''}`;

    test('are visible to their owner', async () => {
      expect(await tryStatement(server, getScope(plant.worker, ['worker']), buildQuery())).toBe('allowed');
    });

    test(`are visible to other members only with the roles [${expectedRoles}]`, async () => {
      expect(await listAllowedRoles((scope) => tryStatement(server, scope, buildQuery()))).toEqual(expectedRoles);
    });
  });

  test.each(['credentials', 'sessions', 'password_resets', 'attempt_counters'])('no role reads %s', async (table) => {
    expect(await tryStatement(server, getScope(plant.admin), `select count(*) from ${table}`)).toBe('denied');
  });
});

describe('immutable records', () => {
  test('every table is append-only unless it is listed here', async () => {
    const condition = `has_any_column_privilege('plant_safety_app', oid, 'update')
      or has_table_privilege('plant_safety_app', oid, 'delete')`;

    expect(await listTables(server, condition)).toEqual([
      'areas',
      'certificates',
      'course_assignees',
      'course_questions',
      'courses',
      'equipment',
      'handovers',
      'hazards',
      'idempotency_keys',
      'maintenance_plans',
      'notifications',
      'pending_renewals',
      'permit_approvers',
      'permit_measures',
      'permit_workers',
      'permits',
      'plant_invites',
      'plants',
      'process_cards',
      'record_counters',
      'risk_point_equipment',
      'risk_points',
      'rounds',
      'route_assignees',
      'routes',
      'user_areas',
      'users',
      'work_orders',
    ]);
  });

  test('no table can be truncated', async () => {
    expect(await listTables(server, "has_table_privilege('plant_safety_app', oid, 'truncate')")).toEqual([]);
  });

  test.each([
    'update permit_gas_tests set flammable_pct = 0',
    'delete from permit_gas_tests',
    'update results set abnormal = false',
    'delete from hazard_events',
    'delete from hazards',
    'delete from permit_measures',
    'delete from permit_workers',
    "update permits set end_at = end_at + interval '1 hour'",
    "update permits set location = 'Elsewhere'",
    "update permits set state = 'draft'",
  ])('not even the author can %s', async (statement) => {
    expect(await tryStatement(server, getScope(plant.worker), statement)).toBe('denied');
  });

  test("another member cannot replace a handover's acceptor", async () => {
    const statement = 'update handovers set acceptor_id = current_user_id()';

    expect(await tryStatement(server, getScope(otherMember), statement)).toBe('denied');
  });
});
