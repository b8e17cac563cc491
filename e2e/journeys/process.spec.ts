import { createProcessCard } from '@plant-safety/server/test/features/process-cards/process-card-fixtures';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a safety officer revises a limit of a process card', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/process-cards');
  await phone.captureScreen('process-card-list');
  await phone.tapControl('Esterification unit');
  await expect(phone.getText('94 °C')).toBeVisible();
  await phone.captureScreen('process-card-detail');
  await phone.tapControl(t('processCards.revise'));
  await phone.enterText(t('processCards.revisions.reason'), 'Cooling water is warmer in summer');
  await phone.tapControl('Jacket outlet temperature');
  await phone.enterText(t('routes.checkpoint.max'), '9');
  await phone.tapControl(t('common.done'));
  await phone.captureScreen('process-parameter-error');
  await phone.enterText(t('routes.checkpoint.max'), '92');
  await phone.tapControl(t('common.done'));
  await phone.getText(t('processCards.revisions.updateEffect')).scrollIntoViewIfNeeded();
  await phone.captureScreen('process-card-form');
  await phone.tapControl(t('processCards.saveRevision'));

  await expect(phone.getText(t('rounds.result.abnormal'))).toBeVisible();
  await phone.tapControl(t('processCards.revisions.title'));
  await expect(phone.getText('Cooling water is warmer in summer')).toBeVisible();
  await phone.captureScreen('process-card-revisions');
});

test("a new plant's first card shows that no route checks it", async ({ openPhone, server, t }) => {
  const plant = await server.createPlant();
  const phone = await openPhone(plant.admin, '/process-cards');
  await phone.captureScreen('process-card-empty');
  const card = await createProcessCard(plant);
  await phone.tapControl(card.name);

  await expect(phone.getText(t('processCards.parameter.notOnRoute'))).toBeVisible();
  await phone.captureScreen('process-card-unlinked');
});

test('an operator hands over the night shift and a supervisor accepts it', async ({ openPhone, t }) => {
  const [operator, supervisor] = await Promise.all([openPhone('operator', '/handovers'), openPhone('supervisor')]);
  await operator.captureScreen('handover-list');
  await operator.tapControl(t('handovers.add'));
  await operator.chooseOption(t('areas.area'), 'Distillation');
  await operator.enterText(t('handovers.note'), 'The reflux drum level is steady again.');
  await expect(operator.getText('74 %')).toBeVisible();
  await operator.captureScreen('handover-form');
  await operator.tapControl(t('handovers.submit'));
  await expect(operator.getText(t('handovers.waitingForAnyone'))).toBeVisible();

  await supervisor.captureScreen('handover-home');
  await supervisor.tapControl(new RegExp(`^${t('plants.shifts.night')} · Zhou Tao`));
  await supervisor.captureScreen('handover-awaiting');
  await supervisor.tapControl(t('common.back'));
  await supervisor.tapControl(new RegExp(`^${t('plants.shifts.night')} · Zhao Min`));
  await supervisor.tapControl(t('handovers.accept'));

  await expect(operator.getText(t('handovers.states.accepted'))).toBeVisible();
  await operator.captureScreen('handover-accepted');
});
