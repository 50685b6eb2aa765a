import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Cursor, Pager } from '@/services/pages';

import { type Loadable, toLoadable } from './use-live';

export type Paged<T> = Loadable<T[]> & { loadMore: () => void; isLoadingMore: boolean };

/** Reads a list a page at a time, and again whenever its screen comes back into view. */
export function usePaged<T>(pager: Pager<T>): Paged<T> {
  const pages = useInfiniteQuery({
    queryKey: ['paged', pager.key],
    queryFn: ({ pageParam }) => pager.fetchPage(pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: useIsFocused(),
  });

  return {
    ...toLoadable(pages),
    isLoadingMore: pages.isFetchingNextPage,
    loadMore() {
      if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
    },
  };
}
