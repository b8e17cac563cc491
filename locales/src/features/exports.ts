import type { ErrorMessages, MessageTree } from '../message-types';

export const exportMessages = {} satisfies MessageTree;

export const exportErrors: ErrorMessages = {};
