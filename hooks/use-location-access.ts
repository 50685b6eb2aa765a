import { useMutation, useQuery } from '@tanstack/react-query';

import { readStored, stored, updateStored } from '@/services/storage';
import {
  askLocationPermission,
  type LocationPermission,
  readLocationPermission,
} from '@/services/trip-location';

import type { Mutation } from './use-call';
import { useUser } from './use-profile';

type LocationAccess = {
  /** Undefined until read. It is read again on coming back from the phone's settings. */
  status: LocationPermission | undefined;
  agree: Mutation;
};

/** Permission given for the map on Home is not consent to be followed, so it counts only after the disclosure. */
export function useLocationAccess(): LocationAccess {
  const hasAgreed = stored('account', useUser().id, 'agreed-to-pings', false);
  const { data: status, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: async (): Promise<LocationPermission> =>
      (await readStored(hasAgreed)) ? readLocationPermission() : 'undetermined',
  });

  const agree = useMutation({
    mutationFn: async () => {
      await askLocationPermission();
      await updateStored(hasAgreed, () => true);
      await refetch();
    },
  });
  return { status, agree };
}
