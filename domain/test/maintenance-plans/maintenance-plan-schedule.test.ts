import { getLeadDays, getNextDueDate } from '../../src/maintenance-plans/maintenance-plan-schedule';
import { buildWorkOrder } from '../work-orders/work-order-factory';

const TIME_ZONE = 'Asia/Shanghai';
const preventivePlan = { kind: 'preventive', intervalDays: 7, nextDueOn: '2027-01-10' };
const statutoryPlan = { kind: 'statutory', intervalDays: 365, nextDueOn: '2027-01-10' };

test.each([
  ['statutory', 365, 30],
  ['preventive', 365, 7],
  ['preventive', 7, 3],
  ['preventive', 1, 0],
])('a %s plan with an interval of %d days has a lead of %d days', (kind, intervalDays, expectedLeadDays) => {
  expect(getLeadDays({ kind, intervalDays })).toBe(expectedLeadDays);
});

test.each([
  ['2027-01-08', '2027-01-17'],
  ['2027-01-12', '2027-01-17'],
  ['2027-01-17', '2027-01-17'],
  ['2027-01-18', '2027-01-24'],
])('a weekly plan that was due on 10 January and is verified on %s is next due on %s', (date, expectedDate) => {
  const now = `${date}T02:00:00.000Z`;
  const workOrder = buildWorkOrder({ state: 'verified', completedAt: now });

  expect(getNextDueDate(preventivePlan, workOrder, now, TIME_ZONE)).toBe(expectedDate);
});

test("a statutory interval counts from the plant's date of the inspection, not of its verification", () => {
  const workOrder = buildWorkOrder({ state: 'verified', completedAt: '2027-01-04T17:00:00.000Z' });

  expect(getNextDueDate(statutoryPlan, workOrder, '2027-01-09T02:00:00.000Z', TIME_ZONE)).toBe('2028-01-05');
});

test.each([
  ['a preventive plan skips one date', preventivePlan, '2027-01-17'],
  ['a statutory inspection stays due', statutoryPlan, '2027-01-10'],
])('after a cancellation, %s', (_description, plan, expectedDate) => {
  const workOrder = buildWorkOrder({ state: 'cancelled' });

  expect(getNextDueDate(plan, workOrder, '2027-01-09T02:00:00.000Z', TIME_ZONE)).toBe(expectedDate);
});
