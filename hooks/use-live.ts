import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { reportFailure } from '@/services/failures';
import type { Source } from '@/services/sources';

/** Data on its way to a screen. `<Loaded>` draws each of its states. */
export type Loadable<T> = {
  /** Undefined until there is any value to show. */
  data: T | undefined;
  error: Error | null;
  /** True while `data` is the last known value, and not the server's current one. */
  isStale: boolean;
  retry: () => void;
};

type Status = { attemptKey: string; isFresh: boolean; error: Error | null };

/**
 * Listens to a source while mounted; null listens to nothing. Values go through the query cache,
 * so a screen opens on the last one seen. With `keep`, that is also stored on the phone while in use.
 */
export function useLive<T>(source: Source<T> | null, { keep = false } = {}): Loadable<T> {
  const queryClient = useQueryClient();
  const queryKey = ['live', source?.key];
  const { data } = useQuery<T>({ queryKey, queryFn: skipToken, meta: { keep } });
  const [attempt, setAttempt] = useState(0);
  const [status, setStatus] = useState<Status | null>(null);
  const attemptKey = `${source?.key}#${attempt}`;

  const listen = useEffectEvent(() => {
    let hasHeardServer = false;
    return source?.listen(
      (value, isFromServer) => {
        // Offline, Firestore answers from its own empty cache, and that must not replace the phone's copy.
        hasHeardServer ||= isFromServer;
        if (hasHeardServer) queryClient.setQueryData(queryKey, value);
        setStatus({ attemptKey, isFresh: isFromServer, error: null });
      },
      (error) => {
        reportFailure(error, source.key);
        setStatus({ attemptKey, isFresh: false, error });
      },
    );
  });
  useEffect(() => listen(), [attemptKey]);

  const current = status?.attemptKey === attemptKey ? status : null;
  return {
    data,
    error: current?.error ?? null,
    isStale: source !== null && !current?.isFresh,
    retry: () => setAttempt(attempt + 1),
  };
}

type Fetched<T> = Pick<Loadable<T>, 'data' | 'error'> & {
  isRefetching: boolean;
  refetch: () => unknown;
};

/** A one-off query, in the same shape as a listener. */
export function toLoadable<T>({ data, error, isRefetching, refetch }: Fetched<T>): Loadable<T> {
  return { data, error, isStale: isRefetching, retry: () => void refetch() };
}
