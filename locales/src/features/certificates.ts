import type { ErrorMessages, MessageTree } from '../message-types';

export const certificateMessages = {} satisfies MessageTree;

export const certificateErrors: ErrorMessages = {};
