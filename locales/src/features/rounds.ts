import type { ErrorMessages, MessageTree } from '../message-types';

export const roundMessages = {} satisfies MessageTree;

export const roundErrors: ErrorMessages = {};
