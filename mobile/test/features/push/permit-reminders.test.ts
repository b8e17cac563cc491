import {
  attendant,
  buildActivePermit,
  END_AT,
  requester,
  supervisor,
} from '@plant-safety/domain/test/permits/permit-factory';
import { buildUser, NOW } from '@plant-safety/domain/test/users/user-factory';
import { addDuration, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { getTranslator } from '@plant-safety/locales/translator';
import { listPermitReminders, MAX_REMINDER_COUNT } from '../../../src/features/push/permit-reminders';

const worker = buildUser();
const permit = {
  ...buildActivePermit(),
  attendantId: attendant.id,
  workers: [{ name: worker.name, userId: worker.id }],
};

function listDelays({ permits = [permit], user = requester, now = NOW } = {}) {
  const reminders = listPermitReminders(permits, { userId: user.id, now, t: getTranslator('en') });
  return reminders.map((reminder) => reminder.delayMs);
}

test.each([
  [10 * MINUTE_MS + 1, [1, 10 * MINUTE_MS + 1]],
  [10 * MINUTE_MS, [10 * MINUTE_MS]],
  [1, [1]],
  [0, []],
])('%d ms before endAt, the delays are %j', (remainingMs, expectedDelays) => {
  expect(listDelays({ now: addDuration(END_AT, -remainingMs) })).toEqual(expectedDelays);
});

test.each([
  ['requester', 2, requester],
  ['attendant', 2, attendant],
  ['worker', 2, worker],
  ['approver', 0, supervisor],
])('the %s has %d reminders', (_role, expectedCount, user) => {
  expect(listDelays({ user })).toHaveLength(expectedCount);
});

test.each([
  ['approved', 0],
  ['suspended', 2],
  ['closed', 0],
])('a permit in state %s has %d reminders', (state, expectedCount) => {
  expect(listDelays({ permits: [{ ...permit, state }] })).toHaveLength(expectedCount);
});

test('the earliest reminder is kept when the count exceeds the limit', () => {
  const permits = [...Array(MAX_REMINDER_COUNT).fill(permit), { ...permit, endAt: addDuration(NOW, 1) }];
  const delays = listDelays({ permits });

  expect([delays.length, delays[0]]).toEqual([MAX_REMINDER_COUNT, 1]);
});
