import { DAY_MS } from './time';

export const CHAT_KEPT_MS = 30 * DAY_MS;
export const NOTICES_KEPT_MS = 30 * DAY_MS;
/** SOS events, and reports once closed. */
export const SAFETY_CASES_KEPT_MS = 180 * DAY_MS;
