import type { Feature } from '../feature-types';
import { registerDashboardRoutes } from './dashboard-routes';

export const dashboardFeature: Feature = { registerRoutes: registerDashboardRoutes };
