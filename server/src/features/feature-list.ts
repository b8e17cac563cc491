import { accountFeature } from './accounts/account-feature';
import { adminFeature } from './admin/admin-feature';
import { areaFeature } from './areas/area-feature';
import { certificateFeature } from './certificates/certificate-feature';
import { dashboardFeature } from './dashboard/dashboard-feature';
import { equipmentFeature } from './equipment/equipment-feature';
import { exportFeature } from './exports/export-feature';
import type { Feature } from './feature-types';
import { fileFeature } from './files/file-feature';
import { handoverFeature } from './handovers/handover-feature';
import { hazardFeature } from './hazards/hazard-feature';
import { importFeature } from './imports/import-feature';
import { maintenancePlanFeature } from './maintenance-plans/maintenance-plan-feature';
import { notificationFeature } from './notifications/notification-feature';
import { permitFeature } from './permits/permit-feature';
import { plantFeature } from './plants/plant-feature';
import { processCardFeature } from './process-cards/process-card-feature';
import { pushFeature } from './push/push-feature';
import { riskPointFeature } from './risk-points/risk-point-feature';
import { roundFeature } from './rounds/round-feature';
import { routeFeature } from './routes/route-feature';
import { trainingFeature } from './training/training-feature';
import { userFeature } from './users/user-feature';
import { workOrderFeature } from './work-orders/work-order-feature';

export const FEATURES: Feature[] = [
  accountFeature,
  adminFeature,
  areaFeature,
  certificateFeature,
  dashboardFeature,
  equipmentFeature,
  exportFeature,
  fileFeature,
  handoverFeature,
  hazardFeature,
  importFeature,
  maintenancePlanFeature,
  notificationFeature,
  permitFeature,
  plantFeature,
  processCardFeature,
  pushFeature,
  riskPointFeature,
  roundFeature,
  routeFeature,
  trainingFeature,
  userFeature,
  workOrderFeature,
];
