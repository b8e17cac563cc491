import type { ErrorMessages, MessageTree } from '../message-types';

export const searchMessages = {} satisfies MessageTree;
