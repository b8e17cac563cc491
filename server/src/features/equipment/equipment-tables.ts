import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';

export interface EquipmentTables {
  equipment: Equipment;
}
