import type { Feature } from '../feature-types';
import { registerExportRoutes } from './export-routes';

export const exportFeature: Feature = { registerRoutes: registerExportRoutes };
