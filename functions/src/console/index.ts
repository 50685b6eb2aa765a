import type { Action } from '../action';
import type { Page } from '../page';

export const consoleActions: Action[] = [];

export const consolePages: Page[] = [];
