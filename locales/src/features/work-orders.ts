import type { ErrorMessages, MessageTree } from '../message-types';

export const workOrderMessages = {} satisfies MessageTree;

export const workOrderErrors: ErrorMessages = {};
