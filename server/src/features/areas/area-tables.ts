import type { Area } from '@plant-safety/domain/areas/area-schema';

export interface AreaTables {
  areas: Area;
}
