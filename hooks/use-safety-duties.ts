import type { RideSummary } from '@/domain/ride';
import { firstSosRideId } from '@/domain/sos-rides';
import { meetingSource } from '@/services/rides';
import { lastEndedRidesSource, ridesLeftSource } from '@/services/sos-rides';

import { useLive } from './use-live';
import { useNow } from './use-now';
import { useUser } from './use-profile';
import { useOwnSeat, useRide, useRidesAhead } from './use-ride';
import { useSosDelivery } from './use-sos-outbox';
import { useTracking } from './use-tracking';

const KEEP = { keep: true };

/** Listening puts a ride in the phone's copy, so that its SOS button is there after a restart with no network. */
function useKeptRide(candidates: RideSummary[] = []): void {
  const user = useUser();
  const rideId = firstSosRideId(candidates, useNow());
  const ride = useRide(rideId).data;
  useOwnSeat(rideId);
  useLive(ride?.memberIds.includes(user.id) ? meetingSource(ride.id) : null, KEEP);
}

export function useSafetyDuties(): void {
  const { id } = useUser();
  const ahead = useRidesAhead().data;
  useKeptRide(ahead?.filter(({ phase }) => phase === 'travelling'));
  useKeptRide(ahead?.filter(({ phase }) => phase === 'upcoming'));
  useKeptRide(useLive(ridesLeftSource(id), KEEP).data);
  useKeptRide(useLive(lastEndedRidesSource(id), KEEP).data);

  useTracking();
  useSosDelivery();
}
