import type { ErrorMessages, MessageTree } from '../message-types';

export const handoverMessages = {} satisfies MessageTree;

export const handoverErrors: ErrorMessages = {};
