import type { RideSummary } from '@/domain/ride';

import { useMeeting, useOwnSeat, useRide, useRidesAhead } from './use-ride';
import { useRideJustLeft } from './use-ride-just-left';
import { useSosDelivery } from './use-sos-outbox';
import { useTracking } from './use-tracking';

/** Listening puts a ride in the phone's copy, so that its SOS button is there after a restart with no network. */
function useKeptRide(summary: RideSummary | undefined): void {
  const rideId = summary?.rideId ?? null;
  const ride = useRide(rideId).data;
  useOwnSeat(rideId);
  useMeeting(ride ?? null);
}

export function useSafetyDuties(): void {
  const ahead = useRidesAhead().data ?? [];
  useKeptRide(ahead.find(({ phase }) => phase === 'travelling'));
  useKeptRide(ahead.find(({ phase, tookPart }) => phase === 'upcoming' && tookPart));
  useKeptRide(useRideJustLeft());

  useTracking();
  useSosDelivery();
}
