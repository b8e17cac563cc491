import type { Feature } from '../feature-types';

export const processCardFeature: Feature = { registerRoutes: () => undefined };
