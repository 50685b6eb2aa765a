// An SOS as the rider's phone knows it, with or without the server.
import type { Fix } from './ping';
import { fixOf, type SosEvent } from './sos';
import { type Instant, MINUTE_MS, SECOND_MS } from './time';

export const FIX_WAIT_MS = 3 * SECOND_MS;
/** With no answer from the server by then, the phone's own SMS composer opens. */
export const ANSWER_WAIT_MS = 8 * SECOND_MS;
/** A second hold this soon is the same SOS. A later one is new, and sends a new position. */
const SAME_SOS_MS = MINUTE_MS;

export type RaisedSos = {
  id: string;
  rideId: string;
  createdAt: Instant;
  fix: Fix | null;
  isSafe: boolean;
};

/** `event` is the server's last answer, if it has given one. */
export type KnownSos = RaisedSos & { event: SosEvent | null };

export type SosStage =
  'ready' | 'sending' | 'sent' | 'failed' | 'unconfirmed' | 'sendingSafe' | 'safe' | 'safeUntold';

export function isRepeat(latest: RaisedSos | null, now: Instant): boolean {
  return latest !== null && !latest.isSafe && Math.abs(now - latest.createdAt) < SAME_SOS_MS;
}

/** "I'm safe" travels under the id of the SOS that it ends, and is a message of its own. */
export function isSameMessage(a: RaisedSos, b: RaisedSos): boolean {
  return a.id === b.id && a.isSafe === b.isSafe;
}

/** Puts an SOS first among those waiting to be sent. "I'm safe" covers the earlier ones too. */
export function withSos(waiting: RaisedSos[], sos: RaisedSos): RaisedSos[] {
  const earlier = waiting.filter(({ id }) => id !== sos.id);
  return [sos, ...earlier.map((other) => ({ ...other, isSafe: other.isSafe || sos.isSafe }))];
}

/** The server may know a newer position than the phone found, from the rider's last ping. */
export function bestFix({ event, fix }: KnownSos): Fix | null {
  return event ? fixOf(event) : fix;
}

/** True once the server has texted every contact the rider's latest word. */
export function hasReachedAll({ isSafe, event }: KnownSos): boolean {
  return (isSafe ? event?.safeSmsStatus : event?.smsStatus) === 'sent';
}

export function sosStage(sos: KnownSos | null, isSending: boolean): SosStage {
  if (isSending) return sos?.isSafe ? 'sendingSafe' : 'sending';
  if (!sos) return 'ready';
  if (sos.isSafe) return hasReachedAll(sos) ? 'safe' : 'safeUntold';
  return sos.event?.smsStatus ?? 'unconfirmed';
}
