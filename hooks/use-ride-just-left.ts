import type { RideSummary } from '@/domain/ride';
import { rideJustLeft } from '@/domain/ride-just-left';
import { lastEndedRidesSource } from '@/services/rides';

import { useRecentRides } from './use-history';
import { useLive } from './use-live';
import { useNow } from './use-now';
import { useUser } from './use-profile';

export function useRideJustLeft(): RideSummary | undefined {
  const ended = useLive(lastEndedRidesSource(useUser().id), { keep: true }).data ?? [];
  return rideJustLeft([...useRecentRides(), ...ended], useNow());
}
