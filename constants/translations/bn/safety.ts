import type * as en from '../en/safety';

export const refusals: typeof en.refusals = {};
