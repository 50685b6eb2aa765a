import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Cursor, ListCall, ListPage } from '@/domain/calls/console';

import { callServer } from '../firebase';
import { useFirebase } from './use-firebase';

export type List<Entry> = UseInfiniteQueryResult<Entry[]>;

/** A case that is closed between the loading of two pages is on both. */
function joinPages<Entry extends { id: string }>({
  pages,
}: InfiniteData<ListPage<Entry>>): Entry[] {
  const entries = pages.flatMap((page) => page.entries);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

export function useList<Entry extends { id: string }>(
  call: ListCall<Entry>,
  refreshMs?: number,
): List<Entry> {
  const firebase = useFirebase();
  return useInfiniteQuery({
    queryKey: [call.name],
    queryFn: ({ pageParam }) => callServer(firebase, call, { after: pageParam }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    select: joinPages<Entry>,
    refetchInterval: refreshMs,
  });
}
