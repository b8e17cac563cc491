import { accountFeature } from './accounts/account-feature';
import { adminFeature } from './admin/admin-feature';
import { areaFeature } from './areas/area-feature';
import { equipmentFeature } from './equipment/equipment-feature';
import type { Feature } from './feature-types';
import { fileFeature } from './files/file-feature';
import { hazardFeature } from './hazards/hazard-feature';
import { notificationFeature } from './notifications/notification-feature';
import { plantFeature } from './plants/plant-feature';
import { userFeature } from './users/user-feature';

export const FEATURES: Feature[] = [
  accountFeature,
  adminFeature,
  areaFeature,
  equipmentFeature,
  fileFeature,
  hazardFeature,
  notificationFeature,
  plantFeature,
  userFeature,
];
