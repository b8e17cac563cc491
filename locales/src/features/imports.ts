import type { ErrorMessages, MessageTree } from '../message-types';

export const importMessages = {} satisfies MessageTree;

export const importErrors: ErrorMessages = {};
