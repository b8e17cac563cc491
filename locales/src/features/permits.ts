import type { ErrorMessages, MessageTree } from '../message-types';

export const permitMessages = {} satisfies MessageTree;

export const permitErrors: ErrorMessages = {};
