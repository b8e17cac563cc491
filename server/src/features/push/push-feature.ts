import type { Feature } from '../feature-types';
import { registerPushRoutes } from './push-routes';

export const pushFeature: Feature = { registerRoutes: registerPushRoutes };
