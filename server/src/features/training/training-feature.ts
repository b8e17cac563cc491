import type { Feature } from '../feature-types';

export const trainingFeature: Feature = { registerRoutes: () => undefined };
