import type { Feature } from '../feature-types';

export const workOrderFeature: Feature = { registerRoutes: () => undefined };
