import type { ErrorMessages, MessageTree } from '../message-types';

export const dashboardMessages = {} satisfies MessageTree;
