import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a safety officer creates a route and reorders its checkpoints', async ({ openPhone, logIn, t }) => {
  const phone = await openPhone('ehs', '/routes');
  await phone.captureScreen('route-list');
  await phone.tapControl(t('routes.add'));
  await phone.enterText(t('routes.name'), 'Boiler house round');
  await phone.chooseOption(t('areas.area'), 'Utilities');
  await phone.captureScreen('route-form');
  await phone.tapControl(t('routes.checkpoint.add'));
  await phone.enterText(t('routes.checkpoint.name'), 'Steam pressure');
  await phone.enterText(t('routes.checkpoint.min'), '8,5');
  await phone.enterText(t('routes.checkpoint.max'), '１２．５');
  await phone.enterText(t('routes.checkpoint.unit'), 'bar');
  await phone.chooseOption(t('equipment.title'), 'B-501 Steam boiler');
  await phone.captureScreen('route-checkpoint');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('routes.checkpoint.add'));
  await phone.enterText(t('routes.checkpoint.name'), 'No steam leak');
  await phone.tapControl(t('routes.checkpoint.kinds.boolean'));
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('routes.checkpoint.add'));
  await phone.chooseOption(t('processCards.parameter.title'), 'Reactor pressure');
  await phone.chooseOption(t('riskPoints.riskPoint'), 'Reactor overpressure');
  await phone.captureScreen('route-checkpoint-linked');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('routes.checkpoint.moveUp', { name: 'No steam leak' }));
  await phone.captureScreen('route-form-checkpoints');
  await phone.tapControl(t('common.save'));
  await phone.tapControl('Boiler house round');
  await phone.captureScreen('route-detail');

  const { items } = await (await logIn('ehs')).get('/routes?search=boiler');
  expect(items[0].checkpoints).toMatchObject([
    { name: 'No steam leak' },
    { min: 8.5, max: 12.5, qrCode: 'B-501' },
    {
      name: 'Reactor pressure',
      max: 260,
      qrCode: 'R-101',
      parameterId: expect.any(String),
      riskPointId: expect.any(String),
    },
  ]);
});
