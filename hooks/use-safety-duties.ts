import type { RideSummary } from '@/domain/ride';
import { meetingSource } from '@/services/rides';

import { useLive } from './use-live';
import { useUser } from './use-profile';
import { useOwnSeat, useRide, useRidesAhead } from './use-ride';
import { useRideJustLeft } from './use-ride-just-left';
import { useSosDelivery } from './use-sos-outbox';
import { useTracking } from './use-tracking';

/** Listening puts a ride in the phone's copy, so that its SOS button is there after a restart with no network. */
function useKeptRide(summary: RideSummary | undefined): void {
  const user = useUser();
  const rideId = summary?.rideId ?? null;
  const ride = useRide(rideId).data;
  useOwnSeat(rideId);
  useLive(ride?.memberIds.includes(user.id) ? meetingSource(ride.id) : null, { keep: true });
}

export function useSafetyDuties(): void {
  const ahead = useRidesAhead().data ?? [];
  useKeptRide(ahead.find(({ phase }) => phase === 'travelling'));
  useKeptRide(ahead.find(({ phase, tookPart }) => phase === 'upcoming' && tookPart));
  useKeptRide(useRideJustLeft());

  useTracking();
  useSosDelivery();
}
