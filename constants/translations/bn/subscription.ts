import type * as en from '../en/subscription';

export const refusals: typeof en.refusals = {};
