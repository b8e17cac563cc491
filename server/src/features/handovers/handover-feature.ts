import type { Feature } from '../feature-types';

export const handoverFeature: Feature = { registerRoutes: () => undefined };
