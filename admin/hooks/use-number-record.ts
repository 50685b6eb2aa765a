import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { FIND_RIDER } from '@/domain/calls/console';
import type { NumberRecord } from '@/domain/console';

import { callServer } from '../firebase';
import { useFirebase } from './use-firebase';

export function useNumberRecord(phone: string | null): UseQueryResult<NumberRecord> {
  const firebase = useFirebase();
  return useQuery({
    queryKey: [FIND_RIDER.name, phone],
    queryFn: phone ? () => callServer(firebase, FIND_RIDER, { phone }) : skipToken,
  });
}
