import { createStartedWorkOrder } from '@plant-safety/server/test/features/work-orders/work-order-fixtures';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a rejected item shows its content and reason until it is discarded', async ({
  server,
  openPhone,
  t,
  translateError,
}) => {
  const plant = await server.createPlant();
  const workOrderPath = `/work-orders/${(await createStartedWorkOrder(plant)).id}`;
  const phone = await openPhone(plant.worker, workOrderPath);
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.tapControl(t('workOrders.work.complete'));
  await phone.tapControl(t('time.hours', { hours: 2 }));
  await phone.enterText(t('workOrders.work.note'), 'Gasket replaced');
  await phone.tapControl(t('workOrders.work.submit'));
  await plant.admin.post(`${workOrderPath}/cancel`, { note: 'Duplicate' });
  await phone.setDeviceSettings({ isAirplaneMode: false });

  await phone.tapControl(t('outbox.banner.rejected', { count: 1 }));
  await expect(phone.getText('Gasket replaced')).toBeVisible();
  await expect(phone.getText(translateError('invalid_state'))).toBeVisible();
  await phone.captureScreen('outbox-rejected');

  await phone.tapControl(t('common.discard'));
  await phone.captureScreen('outbox-discard');
  await phone.tapControl(t('common.discard'));
  await expect(phone.getText(t('outbox.emptyTitle'))).toBeVisible();
});
