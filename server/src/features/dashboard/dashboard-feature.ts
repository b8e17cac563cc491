import type { Feature } from '../feature-types';

export const dashboardFeature: Feature = { registerRoutes: () => undefined };
