import type { Feature } from '../feature-types';
import { listWorkingSetAreas } from './area-repository';
import { registerAreaRoutes } from './area-routes';

export const areaFeature: Feature = { registerRoutes: registerAreaRoutes, workingSet: { area: listWorkingSetAreas } };
