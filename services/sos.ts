import { MARK_SAFE, RAISE_SOS } from '@/domain/calls/safety';
import type { KnownSos, RaisedSos } from '@/domain/raised-sos';
import type { SosEvent } from '@/domain/sos';

import { callServer } from './call-server';
import { type Stored, stored } from './storage';

/** What the server has yet to answer, newest first. */
export function sosOutbox(userId: string): Stored<RaisedSos[]> {
  return stored('outbox', userId, 'sos', []);
}

/** The SOS that the SOS screen shows. */
export function latestSos(userId: string): Stored<KnownSos | null> {
  return stored('account', userId, 'latest-sos', null);
}

/** Tells the server all that the phone knows of an SOS. Repeating it texts nobody twice. */
export async function recordSos(sos: RaisedSos): Promise<SosEvent> {
  const event = await callServer(RAISE_SOS, { ...sos, sentAt: Date.now() });
  return sos.isSafe ? callServer(MARK_SAFE, { id: sos.id }) : event;
}
