import type { Feature } from '../feature-types';
import { listWorkingSetRoutes } from './route-repository';
import { registerRouteRoutes } from './route-routes';

export const routeFeature: Feature = {
  registerRoutes: registerRouteRoutes,
  workingSet: { route: listWorkingSetRoutes },
};
