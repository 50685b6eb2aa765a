import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { GET_WORKLOAD } from '@/domain/calls/console';
import type { Workload } from '@/domain/console';
import { isRefusal } from '@/domain/refusal';
import { SECOND_MS } from '@/domain/time';

import { callServer } from '../firebase';
import { useFirebase } from './use-firebase';

const REFRESH_MS = 10 * SECOND_MS;

export function isTurnedAway(error: Error | null): boolean {
  return isRefusal(error, 'not_operator', 'suspended', 'signed_out');
}

/** It keeps asking while the tab is hidden, so that the tab's title can tell of a new SOS. */
export function useWorkload(): UseQueryResult<Workload> {
  const firebase = useFirebase();
  return useQuery({
    queryKey: [GET_WORKLOAD.name],
    queryFn: () => callServer(firebase, GET_WORKLOAD, {}),
    refetchInterval: ({ state }) => (isTurnedAway(state.error) ? false : REFRESH_MS),
    refetchIntervalInBackground: true,
  });
}
