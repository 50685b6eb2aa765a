import type { Point } from './point';
import type { VehicleType } from './ride';
import type { Instant } from './time';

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
  createdAt: Instant;
  /** `sent` means that the gateway accepted the message for every contact. */
  smsStatus: SmsStatus | null;
  contacts: ContactResult[];
  safeAt: Instant | null;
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
