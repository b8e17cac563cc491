import { addDuration, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { createTimeFormatter } from '../src/time-formatter';
import { getTranslator } from '../src/translator';

/** 10:00 on 12 January in the plant. */
const NOW = '2027-01-12T02:00:00.000Z';
const formatter = createTimeFormatter(getTranslator('en'), 'Asia/Shanghai', NOW);

test.each([
  ['2027-01-11T15:59:00.000Z', 'Yesterday 23:59'],
  ['2027-01-11T16:00:00.000Z', 'Today 00:00'],
  ['2027-01-12T16:00:00.000Z', 'Tomorrow 00:00'],
  ['2027-02-01T01:41:00.000Z', '1 Feb 09:41'],
  ['2026-12-31T01:41:00.000Z', '31 Dec 2026 09:41'],
])("%s is %j in the plant's time zone", (instant, expectedText) => {
  expect(formatter.formatDateTime(instant)).toBe(expectedText);
});

test('a Chinese date has the order year, month, day', () => {
  expect(createTimeFormatter(getTranslator('zh-CN'), 'Asia/Shanghai', NOW).formatDate('2026-12-31')).toBe(
    '2026年12月31日',
  );
});

test('a local date is not shifted by the time zone', () => {
  expect(createTimeFormatter(getTranslator('en'), 'America/New_York', NOW).formatDate('2027-03-01')).toBe('1 Mar');
});

test.each([
  ['2027-01-12', 'Due today'],
  ['2027-01-13', 'Due tomorrow'],
  ['2027-01-11', 'Due 11 Jan'],
])('the due date %s is %j', (date, expectedText) => {
  expect(formatter.formatDueDay(date)).toBe(expectedText);
});

test.each([
  [0.1, '1 min'],
  [60, '1 h'],
  [139, '2 h 19 min'],
  [48 * 60, '2 days'],
])('a duration of %d minutes is %j', (minutes, expectedText) => {
  expect(formatter.formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});

test.each([
  [-5, 'Just now'],
  [0.9, 'Just now'],
  [59.9, '59 min ago'],
  [239, '3 h ago'],
  [24 * 60, 'Yesterday'],
])('an age of %d minutes is %j', (minutes, expectedText) => {
  expect(formatter.formatAge(addDuration(NOW, -minutes * MINUTE_MS))).toBe(expectedText);
});
