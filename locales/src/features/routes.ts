import type { ErrorMessages, MessageTree } from '../message-types';

export const routeMessages = {} satisfies MessageTree;

export const routeErrors: ErrorMessages = {};
