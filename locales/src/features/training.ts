import type { ErrorMessages, MessageTree } from '../message-types';

export const trainingMessages = {} satisfies MessageTree;

export const trainingErrors: ErrorMessages = {};
