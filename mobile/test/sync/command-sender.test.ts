import { ApiError, NetworkError } from '../../src/api/api-errors';
import { sendPendingCommands } from '../../src/sync/command-sender';
import { createSyncContext, enqueueHazard, enqueueUpdate } from './sync-fixtures';

let context;
beforeEach(async () => {
  context = await createSyncContext();
});

function failNextRequest(status) {
  const error = status === 0 ? new NetworkError('timeout') : new ApiError(status, 'error_code', `status ${status}`);
  context.api.requestJson.mockRejectedValueOnce(error);
  return error;
}

function listCommandStatuses() {
  return context.store.getState().commands.map(({ status }) => status);
}

function listSentIds() {
  return context.api.requestJson.mock.calls.map(([request]) => request.idempotencyKey);
}

describe('with two unrelated commands', () => {
  let commandIds;
  beforeEach(async () => {
    commandIds = [(await enqueueHazard(context)).id, (await enqueueHazard(context)).id];
  });

  test('they are sent in order, with their ids as idempotency keys', async () => {
    await sendPendingCommands(context);

    expect(listSentIds()).toEqual(commandIds);
  });

  test('a later urgent command is sent first', async () => {
    const urgentCommand = await enqueueUpdate(context, 'permit-id', 'urgent');
    await sendPendingCommands(context);

    expect(listSentIds()).toEqual([urgentCommand.id, ...commandIds]);
  });

  test.each([0, 401, 408, 429, 502, 503, 504])('status %d leaves both pending', async (status) => {
    const error = failNextRequest(status);

    await expect(sendPendingCommands(context)).rejects.toBe(error);
    expect(listCommandStatuses()).toEqual(['pending', 'pending']);
  });

  test.each([400, 403, 404, 409, 413])('status %d rejects only the first', async (status) => {
    failNextRequest(status);
    await sendPendingCommands(context);

    expect(listCommandStatuses()).toEqual(['rejected', 'acknowledged']);
  });

  test('status 500 defers only the first', async () => {
    failNextRequest(500);

    expect(await sendPendingCommands(context)).toBe(false);
    expect(listCommandStatuses()).toEqual(['pending', 'acknowledged']);
  });

  test('both are sent although their status cannot be stored', async () => {
    jest.spyOn(context.database, 'updateCommand').mockRejectedValue(new Error('SQLITE_FULL'));
    await sendPendingCommands(context);

    expect(listSentIds()).toEqual(commandIds);
  });
});

test.each([
  [409, 'acknowledged'],
  [500, 'pending'],
])('after status %d for an update, the next command of its record is %s', async (status, expectedStatus) => {
  await enqueueUpdate(context, 'record-id');
  await enqueueUpdate(context, 'record-id');
  failNextRequest(status);
  await sendPendingCommands(context);

  expect(listCommandStatuses()[1]).toBe(expectedStatus);
});

test.each([404, 500])('status %d for a create blocks its direct and indirect dependents', async (status) => {
  const failedCreate = await enqueueHazard(context);
  const dependentCreate = await enqueueHazard(context, { equipmentId: failedCreate.recordId });
  await enqueueUpdate(context, dependentCreate.recordId);
  failNextRequest(status);
  await sendPendingCommands(context);

  expect(listSentIds()).toEqual([failedCreate.id]);
});
