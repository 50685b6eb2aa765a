import { useMutation, useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time';
import { readStored, stored, updateStored } from '@/services/storage';
import {
  askLocationPermission,
  askToSwitchLocationOn,
  type LocationStatus,
  readLocationStatus,
} from '@/services/trip-location';

import type { Mutation } from './use-call';
import { useUser } from './use-profile';

const SWITCH_CHECK_MS = 2 * SECOND_MS;

type LocationAccess = {
  /** Undefined until read. It is read again on coming back from the phone's settings. */
  status: LocationStatus | undefined;
  agree: Mutation;
  switchOn: Mutation;
};

/**
 * Permission given for the map on Home is not consent to be followed, so it counts only after the
 * disclosure. Android's pull-down location switch tells the app nothing, so `watchesSwitch` polls it.
 */
export function useLocationAccess({ watchesSwitch = false } = {}): LocationAccess {
  const hasAgreed = stored('account', useUser().id, 'agreed-to-pings', false);
  const { data: status, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: async (): Promise<LocationStatus> =>
      (await readStored(hasAgreed)) ? readLocationStatus() : 'unasked',
    refetchInterval: ({ state }) =>
      watchesSwitch && state.data === 'switchedOff' && SWITCH_CHECK_MS,
  });

  const agree = useMutation({
    mutationFn: async () => {
      await updateStored(hasAgreed, () => true);
      await askLocationPermission();
    },
    onSettled: () => refetch(),
  });
  const switchOn = useMutation({ mutationFn: askToSwitchLocationOn, onSettled: () => refetch() });
  return { status, agree, switchOn };
}
