import { createAssignedHazard } from '../features/hazards/hazard-fixtures';
import { createRound } from '../features/rounds/round-fixtures';
import { setUpServer } from '../support/server-setup';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function pullRecord(user, { id }) {
  const { changes } = await user.get('/changes?cursor=0');
  return changes.find(({ recordId }) => recordId === id).record;
}

test("a pull returns a change that follows another user's pull", async () => {
  const hazard = await createAssignedHazard(plant);
  await pullRecord(plant.admin, hazard);

  await plant.worker.post(`/hazards/${hazard.id}/start`);

  expect(await pullRecord(plant.worker, hazard)).toMatchObject({ state: 'fixing' });
});

test('users with different routes do not share rounds', async () => {
  const otherArea = await plant.admin.post('/areas', { name: 'Loading bay' });
  await plant.admin.patch(`/users/${plant.admin.id}`, { areaIds: [otherArea.id] });
  await plant.admin.patch(`/users/${plant.worker.id}`, { areaIds: [otherArea.id] });
  const { round } = await createRound(plant, { assigneeIds: [plant.worker.id] });

  expect([await pullRecord(plant.worker, round), await pullRecord(plant.admin, round)]).toEqual([round, null]);
});

test("an admin's pull does not reveal the invite code to a worker", async () => {
  await pullRecord(plant.admin, plant);

  expect(await pullRecord(plant.worker, plant)).not.toHaveProperty('inviteCode');
});
