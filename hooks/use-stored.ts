import { useQuery, useQueryClient } from '@tanstack/react-query';

import { readStored, type Stored, updateStored } from '@/services/storage';

type Update<T> = (change: (current: T) => T) => Promise<void>;

/** A value kept on the phone. It is the initial one until read, and an update resolves only once it is written. */
export function useStored<T>(value: Stored<T>): [T, Update<T>] {
  const queryClient = useQueryClient();
  const queryKey = ['stored', value.key];
  const { data } = useQuery({ queryKey, queryFn: () => readStored(value), staleTime: Infinity });

  const update: Update<T> = async (change) => {
    const next = await updateStored(value, change);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, next);
  };
  return [data ?? value.initial, update];
}
