import type { Feature } from '../feature-types';
import { expirePermits, promptGasRetests, warnExpiringPermits } from './permit-jobs';
import { listWorkingSetPermits } from './permit-repository';
import { registerPermitRoutes } from './permit-routes';

export const permitFeature: Feature = {
  registerRoutes: registerPermitRoutes,
  workingSet: { permit: listWorkingSetPermits },
  jobs: [expirePermits, warnExpiringPermits, promptGasRetests],
};
