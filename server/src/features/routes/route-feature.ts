import type { Feature } from '../feature-types';

export const routeFeature: Feature = { registerRoutes: () => undefined };
