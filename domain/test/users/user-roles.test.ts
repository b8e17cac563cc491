import { selectAreaSupervisors } from '../../src/users/user-roles';
import { buildUser } from './user-factory';

const admin = buildUser({ roles: ['admin'] });
const areaSupervisor = buildUser({ roles: ['supervisor'], areaIds: ['tank-farm'] });
const otherAreaSupervisor = buildUser({ roles: ['supervisor'], areaIds: ['pump-house'] });

test("an alert goes to the area's supervisors", () => {
  expect(selectAreaSupervisors([admin, areaSupervisor, otherAreaSupervisor], 'tank-farm')).toEqual([areaSupervisor]);
});

test('a supervisor without areas covers every area', () => {
  const supervisor = buildUser({ roles: ['supervisor'] });

  expect(selectAreaSupervisors([supervisor, otherAreaSupervisor], 'tank-farm')).toEqual([supervisor]);
});

test('an area without a supervisor alerts all supervisors', () => {
  expect(selectAreaSupervisors([admin, otherAreaSupervisor], 'tank-farm')).toEqual([otherAreaSupervisor]);
});

test('a plant without an active supervisor alerts its admins', () => {
  expect(selectAreaSupervisors([admin, buildUser(), { ...areaSupervisor, active: false }], 'tank-farm')).toEqual([
    admin,
  ]);
});
