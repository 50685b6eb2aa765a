import { useLocalSearchParams } from 'expo-router';

import type { Meeting, Ride, RideSummary, Seat } from '@/domain/ride';
import {
  meetingSource,
  ridesAheadSource,
  rideSource,
  seatSource,
  seatsSource,
} from '@/services/rides';

import { type Loadable, useLive } from './use-live';
import { useUser } from './use-profile';

const KEEP = { keep: true };

/** The id in a route under `ride/[id]`. */
export function useRideId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

export function useRide(rideId: string | null): Loadable<Ride | null> {
  return useLive(rideId === null ? null : rideSource(rideId), KEEP);
}

/** The user's own seat or request: null for the host, and for someone who has not asked. */
export function useOwnSeat(rideId: string | null): Loadable<Seat | null> {
  const { id } = useUser();
  return useLive(rideId === null ? null : seatSource(rideId, id), KEEP);
}

/** Every seat and request, for the host's screens. */
export function useSeats(rideId: string): Loadable<Seat[]> {
  return useLive(seatsSource(rideId));
}

/** Undefined for anyone but the host and accepted riders. */
export function useMeeting(ride: Ride | null): Meeting | undefined {
  const { id } = useUser();
  const isMember = ride !== null && ride.memberIds.includes(id);
  return useLive(isMember ? meetingSource(ride.id) : null, KEEP).data ?? undefined;
}

export function useRidesAhead(): Loadable<RideSummary[]> {
  return useLive(ridesAheadSource(useUser().id), KEEP);
}
