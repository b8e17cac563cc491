import type { Feature } from '../feature-types';
import { generateRounds, markOverdueRounds } from './round-jobs';
import { listWorkingSetRounds } from './round-repository';
import { registerRoundRoutes } from './round-routes';

export const roundFeature: Feature = {
  registerRoutes: registerRoundRoutes,
  workingSet: { round: listWorkingSetRounds },
  jobs: [markOverdueRounds, generateRounds],
};
