import type { Feature } from '../feature-types';

export const riskPointFeature: Feature = { registerRoutes: () => undefined };
