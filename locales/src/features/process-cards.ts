import type { ErrorMessages, MessageTree } from '../message-types';

export const processCardMessages = {} satisfies MessageTree;

export const processCardErrors: ErrorMessages = {};
