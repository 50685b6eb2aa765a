import type * as en from '../en/console';

export const refusals: typeof en.refusals = {};
