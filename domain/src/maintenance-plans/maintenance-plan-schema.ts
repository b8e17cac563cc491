export interface MaintenancePlan {
  id: string;
}
