import type { Feature } from '../feature-types';
import { registerImportRoutes } from './import-routes';

export const importFeature: Feature = { registerRoutes: registerImportRoutes };
