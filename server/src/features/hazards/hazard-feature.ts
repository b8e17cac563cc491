import type { Feature } from '../feature-types';
import { escalateMajorHazards, notifyOverdueHazards } from './hazard-jobs';
import { listWorkingSetHazards } from './hazard-repository';
import { registerHazardRoutes } from './hazard-routes';

export const hazardFeature: Feature = {
  registerRoutes: registerHazardRoutes,
  workingSet: { hazard: listWorkingSetHazards },
  jobs: [escalateMajorHazards, notifyOverdueHazards],
};
