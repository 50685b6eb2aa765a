import { useMutation } from '@tanstack/react-query';

import { DROP_SEAT } from '@/domain/calls/seats';
import type { Ping } from '@/domain/ping';
import { SECOND_MS } from '@/domain/time';
import { callServer } from '@/services/call-server';
import { pingsSource, sendFreshPing } from '@/services/pings';
import { within } from '@/utils/within';

import type { Mutation } from './use-call';
import { useLive } from './use-live';
import { useLocationAccess } from './use-location-access';
import { useUser } from './use-profile';

const FRESH_PING_WAIT_MS = 6 * SECOND_MS;

/** The listener is refused the moment that the rider is dropped, so its error is not shown. A ping's age tells the rest. */
export function usePings(rideId: string): Ping[] {
  return useLive(pingsSource(rideId)).data ?? [];
}

/** The latest ping decides where a leg ends, so one is sent just before. It never fails, as getting off needs none. */
export function useFreshPing(rideId: string): () => Promise<void> {
  const { id } = useUser();
  const { status } = useLocationAccess();
  return async () => {
    if (status === 'granted') await within(FRESH_PING_WAIT_MS, sendFreshPing(rideId, id));
  };
}

export function useDropSeat(rideId: string): Mutation {
  const ping = useFreshPing(rideId);
  return useMutation({
    mutationFn: async () => {
      await ping();
      await callServer(DROP_SEAT, { rideId });
    },
  });
}
