import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { SEARCH_RIDES } from '@/domain/calls/search';
import type { Journey } from '@/domain/search/journey';
import type { SearchResult } from '@/domain/search/results';
import { callServer } from '@/services/call-server';

import { type Loadable, toLoadable } from './use-live';

/** Searches again whenever the screen comes back into view, as rides fill quickly. */
export function useSearch(journey: Journey): Loadable<SearchResult[]> {
  return toLoadable(
    useQuery({
      queryKey: ['search', journey],
      queryFn: () => callServer(SEARCH_RIDES, journey),
      enabled: useIsFocused(),
    }),
  );
}
