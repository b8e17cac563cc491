import { CHECKLISTS } from '@plant-safety/domain/permits/permit-checklists';
import { createRiskPoint } from '@plant-safety/server/test/features/risk-points/risk-point-fixtures';
import { createRoute } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const RISK_NAME = 'Methanol release';
const MEASURE = 'Suction line is tight';
const GAS_READING = '0.1';

/** A second area and a second pump ensure that no form has a default for them. */
async function createPlantWithRiskPoint(server) {
  const plant = await server.createPlant();
  await plant.admin.post('/areas', { name: 'Tank farm' });
  await plant.addEquipment({ tag: 'P-202', name: 'Acid pump' });
  const pump = await plant.addEquipment();
  await createRoute(plant, {
    name: 'Pump round',
    checkpoints: [{ name: 'Guard fitted', kind: 'boolean', equipmentId: pump.id }],
  });
  const riskPoint = await createRiskPoint(plant, { name: RISK_NAME, measures: [MEASURE], equipmentIds: [pump.id] });
  return { ...plant, pump, riskPoint, technician: await plant.addMember({ name: 'Liu Yang', roles: ['technician'] }) };
}

test('a leak goes from its risk point to both verifications', async ({ openPhone, server, t }) => {
  const plant = await createPlantWithRiskPoint(server);
  const [supervisor, worker, technician] = await Promise.all([
    openPhone(plant.admin, `/risk-points/${plant.riskPoint.id}`),
    openPhone(plant.worker),
    openPhone(plant.technician),
  ]);

  await test.step('the control measure becomes a checkpoint', async () => {
    await supervisor.tapControl(t('riskPoints.addToRoute.title'));
    await supervisor.tapControl(t('riskPoints.addToRoute.submit'));
    await expect(worker.getText(t('routes.checkpointCount', { count: 2 }))).toBeVisible();
  });

  await test.step('the round finds the leak', async () => {
    await worker.tapControl(t('rounds.start'));
    await worker.scanCode(plant.pump.tag);
    await worker.tapControl(t('rounds.result.ok'));
    await worker.getText(MEASURE).waitFor();
    await worker.tapControl(t('rounds.result.abnormal'));
    await worker.tapControl(t('hazards.report'));
    await worker.tapControl(t('common.submit'));
  });

  await test.step('the hazard becomes a work order', async () => {
    await supervisor.tapControl(t('rounds.hazard.abnormal', { name: MEASURE }));
    await supervisor.tapControl(t('hazards.assign.action'));
    await supervisor.chooseOption(t('hazards.assign.assignee'), 'Liu Yang');
    await supervisor.tapControl(t('hazards.assign.action'));
    await supervisor.tapControl(t('workOrders.create'));
    await supervisor.tapControl(t('common.submit'));
    await technician.getControl(`${t('home.counts.workOrders')}: 1`).waitFor();
  });

  await test.step('the technician requests a hot work permit in at most 24 taps from Home', async () => {
    await technician.tapControl(t('home.counts.workOrders'));
    await technician.tapControl(t('rounds.hazard.abnormal', { name: MEASURE }));
    await technician.tapControl(t('permits.request'));
    await technician.tapControl(t('permits.types.hot_work'));
    await technician.tapControl(t('permits.grade.zones.hazardous_area'));
    await technician.tapControl(t('common.next'));
    await technician.chooseOption(t('permits.people.attendant'), 'Li Wei');
    await technician.tapControl(t('common.next'));
    for (const key of CHECKLISTS.hot_work) await technician.tapControl(t(`permits.checklist.${key}`));
    await technician.tapControl(t('permits.gasTest.lelClasses.at_least_4'));
    // That choice focuses the reading field.
    await technician.page.keyboard.type(GAS_READING);
    technician.tapCount += GAS_READING.length;
    await technician.tapControl(t('permits.actions.submit'));
    expect(technician.tapCount).toBeLessThanOrEqual(24);
  });

  await test.step('the repair happens under the permit', async () => {
    await supervisor.tapControl(/PTW-0001/);
    await supervisor.tapControl(t('permits.actions.approve'));
    await supervisor.tapControl(t('permits.actions.approve'));
    await technician.getText(t('permits.conditions.approvedBy', { names: 'Wang Fang' })).waitFor();
    await technician.tapControl(t('permits.actions.start'));
    await technician.tapControl(t('permits.conditions.briefing'));
    await technician.tapControl(t('permits.actions.startWork'));
    await technician.tapControl(/WO-0001/);
    await technician.tapControl(t('workOrders.work.takeAndStart'));
    await technician.tapControl(t('workOrders.work.complete'));
    await technician.tapControl(t('workOrders.work.submit'));
    await technician.tapControl(/PTW-0001/);
    await technician.tapControl(t('permits.actions.close'));
    await technician.tapControl(t('permits.actions.close'));
    await expect(technician.getControl(t('permits.actions.close'))).toBeHidden();
  });

  await test.step('the supervisor verifies the order and the hazard, and follows the links back', async () => {
    await supervisor.tapControl(/WO-0001/);
    await supervisor.tapControl(t('workOrders.verify.action'));
    await supervisor.tapControl(t('workOrders.verify.submit'));
    await supervisor.tapControl(/HZ-0001/);
    await supervisor.tapControl(t('hazards.verify.accept'));
    await expect(supervisor.getText(t('hazards.states.closed'))).toBeVisible();
    await supervisor.captureScreen('hazard-with-links');
    await supervisor.tapControl('Pump round');
    await supervisor.tapControl(RISK_NAME);
  });

  const { items: permits } = await plant.admin.get('/permits');
  expect(permits).toMatchObject([{ state: 'closed', equipmentId: plant.pump.id, areaId: plant.area.id }]);
});
