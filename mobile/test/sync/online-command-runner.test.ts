import { mock } from 'jest-mock-extended';
import { ApiError, NetworkError } from '../../src/api/api-errors';
import { OnlineCommandRunner } from '../../src/sync/online-command-runner';
import type { SyncEngine } from '../../src/sync/sync-engine';
import { createSyncContext, enqueueUpdate } from './sync-fixtures';

const command = { path: '/permits/permit-id/start', linkedRecordIds: ['linked-id'] };
let context;
let runner;
beforeEach(async () => {
  context = await createSyncContext();
  runner = new OnlineCommandRunner(context, mock<SyncEngine>());
});

test('a command is refused offline', async () => {
  context.store.setState({ isOnline: false });

  await expect(runner.runCommand(command)).rejects.toMatchObject({ code: 'needs_connection' });
});

test.each(['permit-id', 'linked-id'])('a command is refused while %s has an unsent command', async (recordId) => {
  await enqueueUpdate(context, recordId);

  await expect(runner.runCommand(command)).rejects.toMatchObject({ code: 'unsent_changes' });
});

test.each([
  ['a lost response', true, new NetworkError('timeout')],
  ['status 500', true, new ApiError(500, 'internal_error', 'internal error')],
  ['status 409', false, new ApiError(409, 'invalid_state', 'state is draft')],
])('a repetition after %s reuses the idempotency key: %s', async (_description, isReused, error) => {
  context.api.requestJson.mockRejectedValueOnce(error);
  await runner.runCommand(command).catch(() => undefined);
  await runner.runCommand(command);

  const [[firstRequest], [secondRequest]] = context.api.requestJson.mock.calls;
  expect(secondRequest.idempotencyKey === firstRequest.idempotencyKey).toBe(isReused);
});
