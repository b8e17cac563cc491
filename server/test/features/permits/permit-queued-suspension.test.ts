import { MINUTE_MS } from '@plant-safety/domain/time/instant';
import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { getFailure, listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createActivePermit, getPermitState, REASON, WINDOW_MS } from './permit-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

function sendQueuedSuspension(permit) {
  return plant.admin.post(`/permits/${permit.id}/suspend`, { ...REASON, capturedAt: NOW });
}

describe('after the expiry of started work', () => {
  let permit;
  beforeEach(async () => {
    permit = await createActivePermit(plant);
    await server.advanceTimeAndRunJobs(WINDOW_MS);
  });

  test('a suspension that was captured during the work is stored in the history only', async () => {
    const { state, needsRelease, history } = await sendQueuedSuspension(permit);

    expect({ state, needsRelease }).toEqual({ state: 'expired', needsRelease: false });
    expect(history.at(-1)).toMatchObject({ action: 'suspended', at: NOW, ...REASON });
  });

  test('that suspension sends no alert', async () => {
    const previousTitles = await listNotificationTitles(plant.worker, permit.id);

    await sendQueuedSuspension(permit);

    expect(await listNotificationTitles(plant.worker, permit.id)).toEqual(previousTitles);
  });

  test('a new suspension is refused', async () => {
    expect(await getFailure(plant.admin, `/permits/${permit.id}/suspend`, REASON)).toBe('409 invalid_state');
  });
});

test('a queued suspension of hot work that has since closed suspends its confined space', async () => {
  const hotWork = await createActivePermit(plant, { insideVessel: true });
  server.clock.advanceTime(MINUTE_MS);
  await plant.worker.post(`/permits/${hotWork.id}/close`);

  expect((await sendQueuedSuspension(hotWork)).state).toBe('closed');
  expect(await getPermitState(plant, hotWork.linkedPermitId)).toBe('suspended');
});
