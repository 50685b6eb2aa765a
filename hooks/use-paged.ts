import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Cursor, Pager } from '@/services/pages';

import { type Loadable, toLoadable } from './use-live';

/** Every page that is kept is read again on coming back. */
const PAGES_KEPT = 2;

export type Paged<T> = Loadable<T[]> & { loadMore: () => void; isLoadingMore: boolean };

/** Reads a list a page at a time, and again whenever its screen comes back into view. */
export function usePaged<T>(pager: Pager<T>): Paged<T> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const pages = useInfiniteQuery({
    queryKey: ['paged', pager.key],
    queryFn: ({ pageParam }) => pager.fetchPage(pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: isFocused,
  });

  useEffect(() => {
    if (isFocused) return;
    queryClient.setQueryData<InfiniteData<unknown>>(
      ['paged', pager.key],
      (data) =>
        data && {
          pages: data.pages.slice(0, PAGES_KEPT),
          pageParams: data.pageParams.slice(0, PAGES_KEPT),
        },
    );
  }, [isFocused, pager.key, queryClient]);

  return {
    ...toLoadable(pages),
    isLoadingMore: pages.isFetchingNextPage,
    loadMore() {
      if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
    },
  };
}
