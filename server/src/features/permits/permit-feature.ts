import type { Feature } from '../feature-types';

export const permitFeature: Feature = { registerRoutes: () => undefined };
