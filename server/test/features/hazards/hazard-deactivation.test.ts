import { listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createFixedHazard } from './hazard-fixtures';

const server = setUpServer();

test("a failed verification of a deactivated assignee's fix asks the supervisors for a new assignment", async () => {
  const plant = await server.createPlant();
  const assignee = await plant.addMember();
  const hazard = await createFixedHazard(plant, { assignee });
  const supervisor = await plant.addMember({ roles: ['supervisor'] });
  await plant.admin.post(`/users/${assignee.id}/deactivate`);

  await plant.worker.post(`/hazards/${hazard.id}/verify`, { accepted: false, note: 'Still dripping' });

  expect(await listNotificationTitles(supervisor, hazard.id)).toEqual(['New hazard to assign']);
});
