import { randomUUID } from 'node:crypto';
import { setUpServer } from '../support/server-setup';
import { SILENT_LOGGER } from '../support/silent-logger';

const sendMail = jest.fn();
const server = setUpServer({ mailSender: { sendMail }, logger: SILENT_LOGGER });
let sendInvitation;
beforeEach(async () => {
  sendMail.mockReset();
  const { admin } = await server.createPlant();
  const headers = { 'idempotency-key': randomUUID() };
  sendInvitation = () => admin.sendRequest('POST', '/plants/send-invite', { email: 'invitee@example.com' }, headers);
});

test('a repeated Idempotency-Key sends no second invitation', async () => {
  await sendInvitation();

  expect((await sendInvitation()).status).toBe(200);
  expect(sendMail).toHaveBeenCalledTimes(1);
});

test('the Idempotency-Key of a failed invitation can be retried', async () => {
  sendMail.mockRejectedValueOnce(new Error('SMTP connection refused'));
  await sendInvitation();

  expect((await sendInvitation()).status).toBe(200);
  expect(sendMail).toHaveBeenCalledTimes(2);
});
