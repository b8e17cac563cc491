import type { Feature } from '../feature-types';
import { listWorkingSetProcessCards } from './process-card-repository';
import { registerProcessCardRoutes } from './process-card-routes';

export const processCardFeature: Feature = {
  registerRoutes: registerProcessCardRoutes,
  workingSet: { process_card: listWorkingSetProcessCards },
};
