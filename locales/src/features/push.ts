import type { ErrorMessages, MessageTree } from '../message-types';

export const pushMessages = {} satisfies MessageTree;

export const pushErrors: ErrorMessages = {};
