import type { Feature } from '../feature-types';

export const importFeature: Feature = { registerRoutes: () => undefined };
