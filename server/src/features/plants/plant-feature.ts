import type { Feature } from '../feature-types';
import { getPlant } from './plant-repository';
import { registerPlantRoutes } from './plant-routes';

export const plantFeature: Feature = {
  registerRoutes: registerPlantRoutes,
  workingSet: { plant: async ({ transaction, plantId }) => [await getPlant(transaction, plantId)] },
};
