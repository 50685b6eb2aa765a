// What may be done to a ride as it stands. The server's rules and the app's buttons both ask here.
import type { RefusalReason } from '../refusal';
import type { Ride, Seat, SeatStatus } from '../ride';
import { EARLY_START_MS, hasDeparted } from '../schedule';
import type { Instant } from '../time';
import { isTripOver } from '../trip-share';
import type { User } from '../user';

export function isBeforeStart(ride: Ride): boolean {
  return ride.status === 'open' || ride.status === 'full';
}

export function sharesFare(status: SeatStatus): status is 'accepted' | 'aboard' | 'dropped' {
  return status === 'accepted' || status === 'aboard' || status === 'dropped';
}

/** Accepted, and not yet off the ride. */
export function holdsSeat(status: SeatStatus | null): boolean {
  return status === 'accepted' || status === 'aboard';
}

export function mayRideWomenOnly(user: User): boolean {
  return user.gender === 'woman';
}

export function hasBlockedMember(ride: Pick<Ride, 'memberIds'>, blockedIds: string[]): boolean {
  return ride.memberIds.some((id) => blockedIds.includes(id));
}

/** What stands between a person and posting or joining any ride. */
export function whyNotRide(user: User, hasContact: boolean): RefusalReason | null {
  if (user.standing !== 'active') return 'suspended';
  if (user.verification !== 'verified') return 'not_verified';
  // Others could neither recognise nor block a rider with no name.
  if (user.name === '') return 'name_length';
  return hasContact ? null : 'contact_needed';
}

export function whyNotRequest(ride: Ride, seat: Seat | null, now: Instant): RefusalReason | null {
  if (seat?.status === 'declined') return 'already_declined';
  if (ride.status === 'full') return 'ride_full';
  return ride.status !== 'open' || hasDeparted(ride.departAt, now) ? 'ride_unavailable' : null;
}

/** An operator can suspend a requester, reject their selfie or correct their gender while the request waits. */
export function mayStillJoin(ride: Ride, joiner: User): boolean {
  if (ride.womenOnly && !mayRideWomenOnly(joiner)) return false;
  return joiner.standing === 'active' && joiner.verification === 'verified';
}

export function earliestStart(ride: Pick<Ride, 'departAt'>): Instant {
  return ride.departAt - EARLY_START_MS;
}

export function canEditFare(ride: Ride): boolean {
  return isBeforeStart(ride) && !ride.fareLocked;
}

export function canEditMeeting(ride: Ride): boolean {
  return ride.endedAt === null;
}

/** Before the start, the joiner may withdraw a seat or request, and the host may decline it. */
export function canReleaseSeat(ride: Ride, seat: Seat): boolean {
  return isBeforeStart(ride) && (seat.status === 'requested' || seat.status === 'accepted');
}

/** True while a joiner on a moving ride is marked neither aboard nor absent. */
export function isUnmarked(ride: Ride, seat: Pick<Seat, 'status'>): boolean {
  return ride.status === 'in_progress' && seat.status === 'accepted';
}

/** People pay at the kerb: a dropped joiner's share is known once everyone due aboard before the drop is marked. */
export function canSettle(ride: Ride, riderId: string): boolean {
  const me = ride.joiners.find((joiner) => joiner.riderId === riderId);
  if (me?.status !== 'dropped') return false;
  return !ride.joiners.some((other) => isUnmarked(ride, other) && other.fromM < me.toM);
}

export function wasEverAccepted(seat: Seat | null): boolean {
  return seat !== null && seat.acceptedAt !== null;
}

/** SOS outlasts the ride and the seat, because the danger may be the host, who controls both. */
export function canRaiseSos(ride: Ride, seat: Seat | null, userId: string, now: Instant): boolean {
  const tookPart = userId === ride.hostId || wasEverAccepted(seat);
  return tookPart && !isTripOver(ride, now);
}
