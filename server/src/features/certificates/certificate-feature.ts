import type { Feature } from '../feature-types';

export const certificateFeature: Feature = { registerRoutes: () => undefined };
