import type { Feature } from '../feature-types';

export const exportFeature: Feature = { registerRoutes: () => undefined };
