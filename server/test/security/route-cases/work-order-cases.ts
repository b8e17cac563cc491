import {
  createAssignedWorkOrder,
  createCompletedWorkOrder,
  createStartedWorkOrder,
  createWorkOrder,
} from '../../features/work-orders/work-order-fixtures';
import { addWorker, createEquipment } from '../security-fixtures';
import { listReadCases, MEMBERS, type RouteCase } from './route-case';

function targetOrder(createOrder, buildBody = (_plant) => ({})) {
  return async (plant, server) => {
    const requester = await addWorker(plant, server);
    const { id } = await createOrder(plant, { requester });
    return { params: { id }, body: buildBody(plant), participants: { requester, assignee: plant.worker } };
  };
}

export const WORK_ORDER_CASES: RouteCase[] = [
  ...listReadCases('/work-orders', createWorkOrder),
  {
    route: 'POST /work-orders',
    allowed: MEMBERS,
    prepareRequest: async (plant) => ({
      body: { equipmentId: (await createEquipment(plant)).id, title: 'Replace seal', priority: 'normal' },
    }),
  },
  {
    route: 'POST /work-orders/:id/assign',
    allowed: ['supervisor'],
    prepareRequest: targetOrder(createWorkOrder, (plant) => ({ assigneeId: plant.worker.id })),
  },
  // Starting an order that has no assignee takes it.
  { route: 'POST /work-orders/:id/start', allowed: ['technician'], prepareRequest: targetOrder(createWorkOrder) },
  { route: 'POST /work-orders/:id/start', allowed: ['assignee'], prepareRequest: targetOrder(createAssignedWorkOrder) },
  {
    route: 'POST /work-orders/:id/entries',
    allowed: ['assignee'],
    prepareRequest: targetOrder(createStartedWorkOrder, () => ({ labourHours: 1.5 })),
  },
  {
    route: 'POST /work-orders/:id/complete',
    allowed: ['assignee'],
    prepareRequest: targetOrder(createStartedWorkOrder),
  },
  {
    route: 'POST /work-orders/:id/verify',
    allowed: ['requester', 'supervisor'],
    prepareRequest: targetOrder(createCompletedWorkOrder, () => ({ accepted: true })),
  },
  {
    route: 'POST /work-orders/:id/cancel',
    allowed: ['requester', 'supervisor'],
    prepareRequest: targetOrder(createAssignedWorkOrder),
  },
  {
    route: 'POST /work-orders/:id/cancel',
    allowed: ['supervisor'],
    prepareRequest: targetOrder(createStartedWorkOrder),
  },
];
