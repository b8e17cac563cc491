import type { Feature } from '../feature-types';
import { registerAdminRoutes } from './admin-routes';

/** The admin commands that affect the records of other features. */
export const adminFeature: Feature = { registerRoutes: registerAdminRoutes };
