import type { Feature } from '../feature-types';
import { listWorkingSetUsers } from './user-repository';
import { registerUserRoutes } from './user-routes';

export const userFeature: Feature = { registerRoutes: registerUserRoutes, workingSet: { user: listWorkingSetUsers } };
