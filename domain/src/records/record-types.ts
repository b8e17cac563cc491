import type { Area } from '../areas/area-schema';
import type { Equipment } from '../equipment/equipment-schema';
import type { Hazard } from '../hazards/hazard-schema';
import type { Notification } from '../notifications/notification-schema';
import type { Plant } from '../plants/plant-schema';
import type { User } from '../users/user-schema';

/** Every record type of the change feed. */
export interface RecordsByType {
  area: Area;
  equipment: Equipment;
  hazard: Hazard;
  notification: Notification;
  plant: Plant;
  user: User;
}
