import { getTranslator } from '@plant-safety/locales/translator';
import { formatCommandContent } from '../../../src/features/outbox/command-content';

test.each([
  [{ title: 'Leak', description: 'At the seal' }, 'At the seal'],
  [{ value: 0 }, '0'],
  [{ value: false, note: 'Dripping' }, 'Abnormal · Dripping'],
  [{ name: 'Li Wei', direction: 'in' }, 'Entered · Li Wei'],
  [{ labourHours: 1.5, parts: [{ name: 'Seal', qty: 2 }] }, '1.5 h · Seal × 2'],
  [
    { flammablePct: 1.2, lelClass: 'below_4', oxygenPct: 0, samplePoint: 'Manhole' },
    'Flammable gas 1.2 % · Oxygen 0 % · Manhole',
  ],
])('the body %j is shown as %j', (body, expectedText) => {
  expect(formatCommandContent(getTranslator('en'), { body })).toBe(expectedText);
});
