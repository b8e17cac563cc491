import type { ErrorMessages, MessageTree } from '../message-types';

export const maintenancePlanMessages = {} satisfies MessageTree;

export const maintenancePlanErrors: ErrorMessages = {};
