import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import {
  type PersistQueryClientOptions,
  persistQueryClient,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { isRefusal } from '@/domain/refusal';
import { watchConnection, watchForeground } from '@/services/connection';
import { reportFailure } from '@/services/failures';
import { watchSignIn } from '@/services/sign-in';
import { clearShelf, phoneStorage } from '@/services/storage';
import { useSession } from '@/stores/session';
import { translator } from '@/utils/translator';

function createQueryClient(): QueryClient {
  const policy = {
    // By default react-query pauses work while offline, which would leave a button spinning with no reason given.
    networkMode: 'always',
    retry: (failures: number, error: Error) =>
      failures < 1 && onlineManager.isOnline() && isRefusal(error, 'unreachable'),
  } as const;

  return new QueryClient({
    defaultOptions: { queries: { ...policy, refetchOnReconnect: true }, mutations: policy },
    queryCache: new QueryCache({ onError: (error) => reportFailure(error) }),
    mutationCache: new MutationCache({
      onError: (error, request) => reportFailure(error, request),
    }),
  });
}

/** The phone's own copy: every query marked `keep`, so that a cold start with no network still reaches Home and SOS. */
function phoneCopyOf(queryClient: QueryClient): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage: phoneStorage, key: 'phone-copy' }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.keep === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

function followSignIn(queryClient: QueryClient): () => void {
  return watchSignIn((userId) => {
    const previousId = useSession.getState().userId;
    useSession.setState({ userId });
    if (previousId === null || previousId === userId) return;
    queryClient.clear();
    void clearShelf('account', previousId);
  });
}

/** Restores the session and the phone's copy of its data, without waiting for the network. Null until that is done. */
export function useAppStart(): QueryClient | null {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    onlineManager.setEventListener(watchConnection);
    focusManager.setEventListener(watchForeground);
    const [stopCopying, copyRestored] = persistQueryClient(phoneCopyOf(queryClient));
    void Promise.allSettled([copyRestored, useSession.persist.rehydrate()])
      .then(() => translator.changeLanguage(useSession.getState().locale))
      .then(() => setRestored(true));
    return stopCopying;
  }, [queryClient]);

  useEffect(() => (isRestored ? followSignIn(queryClient) : undefined), [isRestored, queryClient]);

  return isRestored ? queryClient : null;
}
