import type { Feature } from '../feature-types';
import { listWorkingSetHandovers } from './handover-repository';
import { registerHandoverRoutes } from './handover-routes';

export const handoverFeature: Feature = {
  registerRoutes: registerHandoverRoutes,
  workingSet: { handover: listWorkingSetHandovers },
};
