import type { Feature } from '../feature-types';

export const searchFeature: Feature = { registerRoutes: () => undefined };
