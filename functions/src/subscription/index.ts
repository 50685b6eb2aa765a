import type { Action } from '../action';

export const subscriptionActions: Action[] = [];
