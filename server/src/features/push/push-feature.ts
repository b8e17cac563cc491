import type { Feature } from '../feature-types';

export const pushFeature: Feature = { registerRoutes: () => undefined };
