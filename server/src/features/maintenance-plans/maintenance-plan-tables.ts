import type { MaintenancePlan } from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';

export interface MaintenancePlanTables {
  maintenancePlans: MaintenancePlan;
}
