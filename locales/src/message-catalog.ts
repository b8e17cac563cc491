import { accountErrors, accountMessages } from './features/accounts';
import { areaErrors, areaMessages } from './features/areas';
import { cameraMessages, commonErrors, commonMessages, timeMessages, validationMessages } from './features/common';
import { equipmentErrors, equipmentMessages } from './features/equipment';
import { hazardErrors, hazardMessages } from './features/hazards';
import { homeMessages } from './features/home';
import { notificationMessages } from './features/notifications';
import { outboxErrors, outboxMessages } from './features/outbox';
import { plantErrors, plantMessages } from './features/plants';
import { scanMessages } from './features/scan';
import { userErrors, userMessages } from './features/users';
import type { ErrorMessages } from './message-types';

export const messages = {
  accounts: accountMessages,
  areas: areaMessages,
  camera: cameraMessages,
  common: commonMessages,
  equipment: equipmentMessages,
  hazards: hazardMessages,
  home: homeMessages,
  notifications: notificationMessages,
  outbox: outboxMessages,
  plants: plantMessages,
  scan: scanMessages,
  time: timeMessages,
  users: userMessages,
  validation: validationMessages,
};

export const errorMessages: ErrorMessages = {
  ...accountErrors,
  ...areaErrors,
  ...commonErrors,
  ...equipmentErrors,
  ...hazardErrors,
  ...outboxErrors,
  ...plantErrors,
  ...userErrors,
};
