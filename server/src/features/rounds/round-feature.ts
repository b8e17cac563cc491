import type { Feature } from '../feature-types';

export const roundFeature: Feature = { registerRoutes: () => undefined };
