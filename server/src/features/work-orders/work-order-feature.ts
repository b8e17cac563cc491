import type { Feature } from '../feature-types';
import { notifyOverdueWorkOrders } from './work-order-jobs';
import { listWorkingSetWorkOrders } from './work-order-repository';
import { registerWorkOrderRoutes } from './work-order-routes';

export const workOrderFeature: Feature = {
  registerRoutes: registerWorkOrderRoutes,
  workingSet: { work_order: listWorkingSetWorkOrders },
  jobs: [notifyOverdueWorkOrders],
};
