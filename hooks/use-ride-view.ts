import { useQuery } from '@tanstack/react-query';

import { PREVIEW_RIDE } from '@/domain/calls/search';
import type { Ride } from '@/domain/ride';
import { callServer } from '@/services/call-server';
import { summarySource } from '@/services/rides';

import { type Loadable, toLoadable, useLive } from './use-live';
import { useUser } from './use-profile';
import { useRide } from './use-ride';

/**
 * A ride as this user may see it: live once they host it or have asked to join, and until then the
 * server's preview. While it is not known which, someone who came from a search is taken for an outsider.
 */
export function useRideView(rideId: string, cameFromSearch: boolean): Loadable<Ride> {
  const summary = useLive(summarySource(useUser().id, rideId)).data;
  const isOutsider = summary === undefined ? cameFromSearch : summary === null;
  const live = useRide(isOutsider ? null : rideId);
  const preview = useQuery({
    queryKey: ['preview', rideId],
    queryFn: () => callServer(PREVIEW_RIDE, { rideId }),
    enabled: isOutsider,
  });

  return isOutsider ? toLoadable(preview) : { ...live, data: live.data ?? preview.data };
}
