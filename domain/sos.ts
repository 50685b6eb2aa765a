import type { Fix } from './ping';
import type { Point } from './point';
import type { VehicleType } from './ride';
import { type Instant, MINUTE_MS, SECOND_MS } from './time';

export const EMERGENCY_NUMBER = '999';
export const SOS_HOLD_MS = 2 * SECOND_MS;
/** An SOS that took longer than this to reach the server is announced as delayed. */
const LATE_SOS_MS = 2 * MINUTE_MS;

export type SmsStatus = 'sent' | 'failed';

/** `smsStatus` is null while the gateway has not answered. */
export type ContactResult = { name: string; phone: string; smsStatus: SmsStatus | null };

/** Read by its rider and by nobody else on the ride. `lat` and `lng` are null when the phone had no fix. */
export type SosEvent = {
  id: string;
  rideId: string;
  riderId: string;
  lat: Point['lat'] | null;
  lng: Point['lng'] | null;
  /** When the phone was at that position. */
  fixAt: Instant | null;
  /** When the rider held the button. */
  createdAt: Instant;
  /** When the server heard of it, which is later if the phone was offline. */
  recordedAt: Instant;
  /** `sent` means that the gateway accepted the message for every contact. */
  smsStatus: SmsStatus | null;
  contacts: ContactResult[];
  safeAt: Instant | null;
  /** How the "I'm safe" message went; null unless one was tried. */
  safeSmsStatus: SmsStatus | null;
};

/** Someone in a safety case, as operators need them. */
export type CasePerson = { id: string; name: string; phone: string };

/** The operators' side of an SOS, under the event's id. No client reads it, as it holds co-riders' numbers. */
export type SosCase = {
  id: string;
  status: 'open' | 'acknowledged' | 'closed';
  /** The rider and their co-riders. A deleted person stays here only until the case is closed. */
  people: CasePerson[];
  personIds: string[];
  hostId: string;
  vehicleType: VehicleType;
  plate: string;
  notes: { operatorId: string; text: string; at: Instant }[];
  createdAt: Instant;
};

export function isLate({ createdAt, recordedAt }: SosEvent): boolean {
  return recordedAt - createdAt > LATE_SOS_MS;
}

export function fixOf({ lat, lng, fixAt }: SosEvent): Fix | null {
  return lat === null || lng === null || fixAt === null ? null : { lat, lng, at: fixAt };
}

/** With nobody to text, nothing was sent. */
export function overallStatus(results: ContactResult[]): SmsStatus {
  return results.length > 0 && unreached(results).length === 0 ? 'sent' : 'failed';
}

export function unreached(results: ContactResult[]): ContactResult[] {
  return results.filter(({ smsStatus }) => smsStatus !== 'sent');
}
