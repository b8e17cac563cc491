import { parseTime } from '../../../src/features/imports/tables/cell-parsers';

test.each([
  ['8:30', '08:30'],
  ['16：30：00', '16:30'],
  ['5:00 PM', '17:00'],
  ['12:15 am', '00:15'],
  ['12:15 pm', '12:15'],
  ['下午5:00', '17:00'],
  ['24:00', '00:00'],
  ['24:01', undefined],
  ['17:00 AM', undefined],
  ['8.30', undefined],
])('parseTime(%j) is %j', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});
