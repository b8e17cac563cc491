import type { Feature } from '../feature-types';
import { registerFileRoutes } from './file-routes';

export const fileFeature: Feature = { registerRoutes: registerFileRoutes };
