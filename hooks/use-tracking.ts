import { useEffect, useEffectEvent } from 'react';

import { watchForeground } from '@/services/connection';
import { reportFailure } from '@/services/failures';
import { isInFront } from '@/services/foreground';
import { parts } from '@/services/parts';
import { useSession } from '@/stores/session';

import { useLocationAccess } from './use-location-access';
import { useUser } from './use-profile';
import { useRide, useRidesAhead } from './use-ride';

function stopTracking(): void {
  parts().tracker.stop().catch(reportFailure);
}

/** Keeps pings going for as long as the user is travelling, whichever screen is open. */
export function useTracking(): void {
  const { id: userId } = useUser();
  const ridesAhead = useRidesAhead().data;
  const rideId = ridesAhead?.find(({ phase }) => phase === 'travelling')?.rideId ?? null;
  const ride = useRide(rideId).data;
  const { status } = useLocationAccess({ watchesSwitch: rideId !== null });
  const mayStart = Boolean(ride) && status === 'ready';
  const isOffRide = ridesAhead !== undefined && rideId === null;

  const start = useEffectEvent(() => {
    if (ride && isInFront()) parts().tracker.start(ride, userId).catch(reportFailure);
  });
  useEffect(() => {
    if (!mayStart) return;
    start();
    // Android starts the service only while the app is in front, and may have killed it meanwhile.
    return watchForeground((hasReturned) => hasReturned && start());
  }, [mayStart, rideId]);

  useEffect(() => {
    if (isOffRide) stopTracking();
  }, [isOffRide]);

  // Swiping the app away unmounts this too, and then the pings must go on.
  useEffect(
    () => () => {
      if (useSession.getState().userId !== userId) stopTracking();
    },
    [userId],
  );
}
