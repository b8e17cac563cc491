import { addDuration, HOUR_MS } from '../../src/time/instant';
import { summarizeMaintenance } from '../../src/work-orders/maintenance-summary';
import { listRecentPartNames } from '../../src/work-orders/recent-parts';
import { compareWorkOrders } from '../../src/work-orders/work-order-status';
import { NOW } from '../users/user-factory';
import { buildWorkOrder } from './work-order-factory';

function getPastTime(hourCount) {
  return hourCount === null ? null : addDuration(NOW, -hourCount * HOUR_MS);
}

function buildRepair(startAgeHours, closeAgeHours) {
  return buildWorkOrder({ startedAt: getPastTime(startAgeHours), closedAt: getPastTime(closeAgeHours) });
}

function buildOrderWithPart(equipmentId, name, ageHours) {
  return buildWorkOrder({ equipmentId, entries: [{ at: getPastTime(ageHours), parts: [{ name, qty: 1 }] }] });
}

test.each([
  ['separate repairs', [buildRepair(4, 3), buildRepair(10, 8)], 3],
  ['overlapping repairs', [buildRepair(10, 6), buildRepair(8, 5)], 5],
  ['a repair within another', [buildRepair(10, 2), buildRepair(8, 5), buildRepair(4, 1)], 9],
  ['a repair that continues', [buildRepair(2, null)], 2],
  ['an order that never started', [buildRepair(null, 1)], 0],
])('time under repair with %s', (_description, workOrders, expectedHours) => {
  expect(summarizeMaintenance(workOrders, NOW).repairDurationMs).toBe(expectedHours * HOUR_MS);
});

test('recent parts are distinct, newest first', () => {
  const workOrders = [
    buildOrderWithPart('pump', 'Seal', 3),
    buildOrderWithPart('pump', 'Oil', 1),
    buildOrderWithPart('pump', 'Seal', 2),
  ];

  expect(listRecentPartNames(workOrders, 'pump')).toEqual(['Oil', 'Seal']);
});

test("the equipment's own parts precede newer parts of other equipment", () => {
  const workOrders = [buildOrderWithPart('fan', 'Belt', 1), buildOrderWithPart('pump', 'Seal', 9)];

  expect(listRecentPartNames(workOrders, 'pump')).toEqual(['Seal', 'Belt']);
});

test.each([
  ['an open order precedes a closed one', { priority: 'low' }, { priority: 'urgent', closedAt: NOW }],
  ['priority precedes due date', { priority: 'urgent' }, { dueAt: NOW }],
  ['an earlier due date is first', { dueAt: getPastTime(1) }, { dueAt: NOW }],
  ['a due date precedes none', { dueAt: NOW }, {}],
])('compareWorkOrders: %s', (_description, first, second) => {
  expect(compareWorkOrders(buildWorkOrder(first), buildWorkOrder(second))).toBeLessThan(0);
});
