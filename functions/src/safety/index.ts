import type { Action } from '../action';
import type { Page } from '../page';

export const safetyActions: Action[] = [];

export const safetyPages: Page[] = [];
