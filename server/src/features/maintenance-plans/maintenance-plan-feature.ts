import type { Feature } from '../feature-types';

export const maintenancePlanFeature: Feature = { registerRoutes: () => undefined };
