import { createPendingPermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { screen } from '@testing-library/react-native';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { deliverPush, launchAppWithPush } from '../support/push-actions';

const server = setUpServer();
let plant;
let approverPhone;
beforeEach(async () => {
  plant = await server.createPlant();
  approverPhone = await launchAppWithPush(server, { user: plant.admin });
});

async function submitPermitAndTapPush() {
  const permit = await createPendingPermit(plant);
  await deliverPush(server, approverPhone);
  approverPhone.push.tapNotification();
  return permit;
}

test("the approver's tap on the push of a submitted permit opens its detail", async () => {
  const permit = await submitPermitAndTapPush();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeVisible();
  expect(screen.getByRole('heading', { name: permit.number })).toBeVisible();
});

test('the tap opens the permit also when it starts the app', async () => {
  killApp();
  const permit = await submitPermitAndTapPush();
  await launchApp(server, { phone: approverPhone });

  expect(await screen.findByRole('heading', { name: permit.number })).toBeVisible();
});
