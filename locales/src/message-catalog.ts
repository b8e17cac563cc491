import { accountErrors, accountMessages } from './features/accounts';
import { areaErrors, areaMessages } from './features/areas';
import { certificateErrors, certificateMessages } from './features/certificates';
import { cameraMessages, commonErrors, commonMessages, timeMessages, validationMessages } from './features/common';
import { dashboardMessages } from './features/dashboard';
import { equipmentErrors, equipmentMessages } from './features/equipment';
import { exportErrors, exportMessages } from './features/exports';
import { handoverErrors, handoverMessages } from './features/handovers';
import { hazardErrors, hazardMessages } from './features/hazards';
import { homeMessages } from './features/home';
import { importErrors, importMessages } from './features/imports';
import { maintenancePlanErrors, maintenancePlanMessages } from './features/maintenance-plans';
import { notificationMessages } from './features/notifications';
import { outboxErrors, outboxMessages } from './features/outbox';
import { permitErrors, permitMessages } from './features/permits';
import { plantErrors, plantMessages } from './features/plants';
import { processCardErrors, processCardMessages } from './features/process-cards';
import { pushErrors, pushMessages } from './features/push';
import { riskPointErrors, riskPointMessages } from './features/risk-points';
import { roundErrors, roundMessages } from './features/rounds';
import { routeErrors, routeMessages } from './features/routes';
import { scanMessages } from './features/scan';
import { searchMessages } from './features/search';
import { trainingErrors, trainingMessages } from './features/training';
import { userErrors, userMessages } from './features/users';
import { workOrderErrors, workOrderMessages } from './features/work-orders';
import type { ErrorMessages } from './message-types';

export const messages = {
  accounts: accountMessages,
  areas: areaMessages,
  camera: cameraMessages,
  certificates: certificateMessages,
  common: commonMessages,
  dashboard: dashboardMessages,
  equipment: equipmentMessages,
  exports: exportMessages,
  handovers: handoverMessages,
  hazards: hazardMessages,
  home: homeMessages,
  imports: importMessages,
  maintenancePlans: maintenancePlanMessages,
  notifications: notificationMessages,
  outbox: outboxMessages,
  permits: permitMessages,
  plants: plantMessages,
  processCards: processCardMessages,
  push: pushMessages,
  riskPoints: riskPointMessages,
  rounds: roundMessages,
  routes: routeMessages,
  scan: scanMessages,
  search: searchMessages,
  time: timeMessages,
  training: trainingMessages,
  users: userMessages,
  validation: validationMessages,
  workOrders: workOrderMessages,
};

export const errorMessages: ErrorMessages = {
  ...accountErrors,
  ...areaErrors,
  ...certificateErrors,
  ...commonErrors,
  ...equipmentErrors,
  ...exportErrors,
  ...handoverErrors,
  ...hazardErrors,
  ...importErrors,
  ...maintenancePlanErrors,
  ...outboxErrors,
  ...permitErrors,
  ...plantErrors,
  ...processCardErrors,
  ...pushErrors,
  ...riskPointErrors,
  ...roundErrors,
  ...routeErrors,
  ...trainingErrors,
  ...userErrors,
  ...workOrderErrors,
};
