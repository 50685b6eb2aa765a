import { randomUUID } from 'node:crypto';

import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { CREATE_ALERT } from '@/domain/calls/search';
import { HOUR_MS } from '@/domain/time';

export const WINDOW = { from: Date.now() + HOUR_MS, to: Date.now() + 2 * HOUR_MS };

export function createAlert(user, { alertId = randomUUID(), ...details } = {}, now) {
  const journey = { pickup: km(2), drop: km(6), window: WINDOW, womenOnly: false, ...details };
  return callAs(user, CREATE_ALERT, { alertId, journey }, now);
}
