import type { Feature } from '../feature-types';
import { listWorkingSetEquipment } from './equipment-repository';
import { registerEquipmentRoutes } from './equipment-routes';

export const equipmentFeature: Feature = {
  registerRoutes: registerEquipmentRoutes,
  workingSet: { equipment: listWorkingSetEquipment },
};
