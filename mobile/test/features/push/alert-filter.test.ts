import { addDuration } from '@plant-safety/domain/time/instant';
import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { AlertFilter, MAX_ORDINARY_ALERT_COUNT } from '../../../src/features/push/alert-filter';

function buildNotification(overrides = {}) {
  return { id: 'new', at: NOW, read: false, urgent: false, ...overrides };
}

function buildNotifications(length, urgent) {
  return Array.from({ length }, (_, index) => buildNotification({ id: index, at: addDuration(NOW, index), urgent }));
}

let filter;
beforeEach(() => {
  filter = new AlertFilter(['stored'], NOW);
});

test.each([
  ['a new notification', {}, 1],
  ['a stored notification', { id: 'stored' }, 0],
  ['a read notification', { read: true }, 0],
  ['a notification from before the start', { at: addDuration(NOW, -1) }, 0],
  ['an urgent notification from before the start', { at: addDuration(NOW, -1), urgent: true }, 1],
])('%s in the feed, with %j, gives %d alerts', (_description, overrides, expectedCount) => {
  expect(filter.admitFromFeed([buildNotification(overrides)])).toHaveLength(expectedCount);
});

test('the feed does not repeat a push', () => {
  filter.admitPush('new');

  expect(filter.admitFromFeed([buildNotification()])).toEqual([]);
});

test('a push does not repeat the feed', () => {
  filter.admitFromFeed([buildNotification()]);

  expect(filter.admitPush('new')).toBe(false);
});

test('a paused feed gives no ordinary alert', () => {
  filter.pauseFeed();

  expect(filter.admitFromFeed([buildNotification()])).toEqual([]);
});

test('a resumed feed skips the notifications of the pause', () => {
  const notifications = buildNotifications(2, false);
  filter.pauseFeed();
  filter.resumeFeed(notifications[1].at);

  expect(filter.admitFromFeed(notifications)).toEqual([notifications[1]]);
});

test('a backlog of ordinary notifications is limited to the newest', () => {
  const notifications = buildNotifications(MAX_ORDINARY_ALERT_COUNT + 1, false);

  expect(filter.admitFromFeed(notifications)).toEqual(notifications.slice(1));
});

test('a backlog of urgent notifications is not limited', () => {
  const notifications = buildNotifications(MAX_ORDINARY_ALERT_COUNT + 1, true);

  expect(filter.admitFromFeed(notifications)).toEqual(notifications);
});
