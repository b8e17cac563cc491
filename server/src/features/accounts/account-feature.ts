import type { Feature } from '../feature-types';
import { registerAccountRoutes } from './account-routes';

export const accountFeature: Feature = { registerRoutes: registerAccountRoutes };
