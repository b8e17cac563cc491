import { CHECKLISTS } from '@plant-safety/domain/permits/permit-checklists';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

async function findEquipment(user, tag) {
  return (await user.get(`/equipment?search=${tag}`)).items[0];
}

async function enterGasTest(phone, t, flammablePct) {
  await phone.tapControl(t('permits.gasTest.lelClasses.at_least_4'));
  await phone.enterText(t('permits.gases.flammable'), flammablePct);
  await phone.enterText(t('permits.gases.oxygen'), '20.9');
  await phone.enterText(t('permits.gases.hydrogen_sulfide'), '0');
}

test('a hot work permit is requested from its pre-filled form', async ({ openPhone, logIn, t }) => {
  const technician = await logIn('technician');
  const equipmentId = (await findEquipment(technician, 'P-202')).id;
  const workOrder = await technician.post('/work-orders', { equipmentId, title: 'Weld the guard', priority: 'normal' });
  const prefill = new URLSearchParams({ workOrderId: workOrder.id, equipmentId, description: workOrder.title });
  const phone = await openPhone(technician, `/permits/new?${prefill}`);

  await phone.captureScreen('permit-form-type');
  await phone.tapControl(t('permits.types.hot_work'));
  await phone.tapControl(t('permits.grade.zones.hazardous_area'));
  await phone.captureScreen('permit-form-work');
  await phone.tapControl(t('common.next'));
  await phone.chooseOption(t('permits.people.attendant'), 'Li Wei');
  await phone.captureScreen('permit-form-people');
  await phone.tapControl(t('common.next'));
  for (const key of CHECKLISTS.hot_work) await phone.tapControl(t(`permits.checklist.${key}`));
  await phone.captureScreen('permit-form-safety');
  await phone.tapControl(t('permits.gasTest.lelClasses.at_least_4'));
  await phone.enterText(t('permits.gases.flammable'), '0');
  await phone.tapControl(t('permits.actions.submit'));

  await expect(phone.getText(t('permits.states.pending'))).toBeVisible();
  await expect(phone.getText(t('permits.conditions.measuresChecked', { total: 10 }))).toBeVisible();
});

test('two phones take hot work inside a vessel from approval to close', async ({
  openPhone,
  logIn,
  t,
  translateError,
}) => {
  const [technician, supervisor, operator] = await Promise.all(['technician', 'supervisor', 'operator'].map(logIn));
  const vessel = await findEquipment(technician, 'V-501');
  const permit = await technician.post('/permits', {
    type: 'hot_work',
    hotWorkZone: 'other',
    insideVessel: true,
    description: 'Weld the inlet baffle',
    location: 'Side manway',
    areaId: vessel.areaId,
    equipmentId: vessel.id,
    startAt: '2027-01-12T09:30:00+08:00',
    endAt: '2027-01-12T15:30:00+08:00',
    approverIds: [supervisor.id],
    attendantId: operator.id,
    workers: [{ name: technician.name, userId: technician.id }],
    checkedMeasures: [...CHECKLISTS.hot_work.slice(1), ...CHECKLISTS.confined_space].map((name) => ({ name })),
    submit: true,
  });
  const approverPhone = await openPhone(supervisor, `/permits/${permit.id}`);
  const requesterPhone = await openPhone(technician, `/permits/${permit.id}`);
  const linkedPermitLabel = new RegExp(`^${t('permits.notices.linked', { permit: '' })}`);

  await test.step('each permit is approved in two taps', async () => {
    await approverPhone.captureScreen('permit-pending');
    await approverPhone.tapControl(t('permits.actions.approve'));
    await approverPhone.captureScreen('permit-approval');
    await approverPhone.tapControl(t('permits.actions.approve'));
    await expect(approverPhone.getControl(t('permits.actions.approve'))).toBeHidden();
    expect(approverPhone.tapCount).toBe(2);
    await approverPhone.tapControl(linkedPermitLabel);
    await approverPhone.tapControl(t('permits.actions.approve'));
    await approverPhone.tapControl(t('permits.actions.approve'));
  });

  await test.step('the requester checks the last measure, tests the gas, starts and enters', async () => {
    await requesterPhone.tapControl(t('permits.conditions.measuresUnchecked', { count: 1 }));
    await requesterPhone.captureScreen('permit-measures');
    await requesterPhone.tapControl(t('permits.checklist.equipment_purged'));
    await requesterPhone.tapControl(t('common.done'));
    await requesterPhone.tapControl(t('permits.gasTest.record'));
    await enterGasTest(requesterPhone, t, '0.1');
    await requesterPhone.tapControl(t('permits.gasTest.save'));
    await requesterPhone.tapControl(t('permits.actions.start'));
    await requesterPhone.tapControl(t('permits.conditions.briefing'));
    await requesterPhone.captureScreen('permit-start');
    await requesterPhone.tapControl(t('permits.actions.startWork'));
    await requesterPhone.tapControl(t('permits.entries.actions.in'));
    await expect(approverPhone.getText(t('permits.entries.insideCount', { total: 1 }))).toBeVisible();
    await approverPhone.captureScreen('permit-active');
  });

  await test.step("the supervisor's failed retest stops the work on the requester's phone", async () => {
    await approverPhone.tapControl(t('permits.gasTest.retest'));
    await enterGasTest(approverPhone, t, '0,9');
    await approverPhone.captureScreen('permit-gas-test');
    await approverPhone.setDeviceSettings({ isAirplaneMode: true });
    await approverPhone.tapControl(t('permits.gasTest.saveFailed'));
    await expect(approverPhone.getText(t('permits.notices.unsent'))).toBeVisible();
    await approverPhone.captureScreen('permit-stop-unsent');
    await approverPhone.setDeviceSettings({ isAirplaneMode: false });
    await expect(requesterPhone.getText(t('permits.notices.stopWork'))).toBeVisible();
    await requesterPhone.tapControl(t('permits.entries.actions.out'));
  });

  await test.step('the work resumes only after a passing test', async () => {
    await requesterPhone.tapControl(t('permits.actions.resume'));
    await expect(requesterPhone.getText(t('permits.actions.cannotResume'))).toBeVisible();
    await requesterPhone.captureScreen('permit-blocked');
    await requesterPhone.tapControl(t('permits.conditions.gasFailed'));
    await enterGasTest(requesterPhone, t, '0');
    await requesterPhone.tapControl(t('permits.gasTest.save'));
    await requesterPhone.tapControl(t('permits.actions.resume'));
    await requesterPhone.tapControl(t('permits.conditions.briefing'));
    await requesterPhone.tapControl(t('permits.actions.resumeWork'));
    await expect(approverPhone.getControl(t('permits.actions.suspend'))).toBeVisible();
  });

  await test.step('the confined space closes last', async () => {
    await approverPhone.tapControl(t('common.moreActions'));
    await approverPhone.tapControl(t('permits.actions.close'));
    await expect(approverPhone.getText(translateError('hot_work_unclosed'))).toBeVisible();
    await requesterPhone.tapControl(t('permits.actions.close'));
    await requesterPhone.tapControl(t('permits.actions.close'));
    await expect(approverPhone.getText(t('permits.actions.closeText'))).toBeVisible();
    await approverPhone.tapControl(t('permits.actions.close'));
    await expect(approverPhone.getControl(t('permits.actions.close'))).toBeHidden();
  });

  const { items } = await supervisor.get(`/permits?equipmentId=${vessel.id}`);
  expect(items.map(({ state }) => state)).toEqual(['closed', 'closed']);
});

test('an approved permit names its stale gas test', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/permits');
  await phone.captureScreen('permit-list');
  await phone.tapControl('Weld a bracket beside P-203');

  await expect(phone.getText(t('permits.conditions.gasStale'))).toBeVisible();
  await expect(phone.getText(t('permits.gasTest.passed'))).toBeHidden();
  await phone.captureScreen('permit-detail');
  await phone.getText(t('permits.people.attendant')).scrollIntoViewIfNeeded();
  await phone.captureScreen('permit-detail-people');
});

test('a supervisor records the close-out of expired work', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/permits?view=close_out');
  await phone.tapControl('Expose the fire water main');
  await phone.captureScreen('permit-expired');
  await phone.tapControl(t('permits.actions.closeOut'));
  await phone.tapControl(t('permits.actions.closeOut'));
  await phone.tapControl(t('common.back'));

  await expect(phone.getText(t('common.nothingYet'))).toBeVisible();
});
