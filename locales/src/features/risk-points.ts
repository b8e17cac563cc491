import type { ErrorMessages, MessageTree } from '../message-types';

export const riskPointMessages = {} satisfies MessageTree;

export const riskPointErrors: ErrorMessages = {};
