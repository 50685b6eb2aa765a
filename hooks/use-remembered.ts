import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { reportFailure } from '@/services/failures';
import { readStored, type Stored, updateStored } from '@/services/storage';

type Remembered<T> = {
  value: T;
  /** For work that has outlived the render that started it. */
  read: () => Promise<T>;
  update: (change: (current: T) => T) => Promise<void>;
};

/** Like `useStored`, but a change holds in memory even if it can't be written, as on a phone whose storage is full. */
export function useRemembered<T>(stored: Stored<T>): Remembered<T> {
  const queryClient = useQueryClient();
  const query = queryOptions({
    queryKey: ['remembered', stored.key],
    queryFn: () => readStored(stored).catch(() => stored.initial),
    staleTime: Infinity,
  });
  const { data = stored.initial } = useQuery(query);
  const read = (): Promise<T> => queryClient.ensureQueryData(query);

  async function update(change: (current: T) => T): Promise<void> {
    await read();
    queryClient.setQueryData<T>(query.queryKey, (current = stored.initial) => change(current));
    await updateStored(stored, change).catch(reportFailure);
  }
  return { value: data, read, update };
}
