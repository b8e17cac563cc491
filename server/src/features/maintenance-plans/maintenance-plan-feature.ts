import type { Feature } from '../feature-types';
import { createPlannedWorkOrders } from './maintenance-plan-jobs';
import { listWorkingSetMaintenancePlans } from './maintenance-plan-repository';
import { registerMaintenancePlanRoutes } from './maintenance-plan-routes';

export const maintenancePlanFeature: Feature = {
  registerRoutes: registerMaintenancePlanRoutes,
  workingSet: { maintenance_plan: listWorkingSetMaintenancePlans },
  jobs: [createPlannedWorkOrders],
};
