import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { END_RIDE } from '@/domain/calls/rides';
import type { DROP_SEAT } from '@/domain/calls/seats';
import type { Ping } from '@/domain/ping';
import { SECOND_MS } from '@/domain/time';
import { callServer } from '@/services/call-server';
import { pingsSource, sendFreshPing, watchOwnPings } from '@/services/pings';
import { within } from '@/utils/within';

import type { Mutation } from './use-call';
import { useLive } from './use-live';
import { useLocationAccess } from './use-location-access';
import { useUser } from './use-profile';

const FRESH_PING_WAIT_MS = 6 * SECOND_MS;

type Pings = {
  /** Everyone's latest. The rider's own comes straight from the phone, so the map moves with no network. */
  all: Ping[];
  /** The last of the rider's own that reached the server. */
  delivered: Ping | undefined;
};

/** The listener is refused the moment that the rider is dropped, so its error is not shown. A ping's age tells the rest. */
export function usePings(rideId: string): Pings {
  const { id } = useUser();
  const fromServer = useLive(pingsSource(rideId)).data ?? [];
  const [own, setOwn] = useState<Ping | null>(null);
  useEffect(() => watchOwnPings(setOwn), []);

  return {
    all: own ? [own, ...fromServer.filter(({ userId }) => userId !== id)] : fromServer,
    delivered: fromServer.find(({ userId }) => userId === id),
  };
}

/** The latest ping decides where a leg ends, so one is sent just before. Getting off does not depend on it. */
export function useGetOff(call: typeof DROP_SEAT | typeof END_RIDE): Mutation<string> {
  const { id } = useUser();
  const { status } = useLocationAccess();
  return useMutation({
    mutationFn: async (rideId: string) => {
      if (status === 'ready') await within(FRESH_PING_WAIT_MS, sendFreshPing(rideId, id));
      await callServer(call, { rideId });
    },
  });
}
