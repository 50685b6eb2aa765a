import type { FlatListProps } from 'react-native';

import type { Paged } from '@/hooks/use-paged';

import { Spinner } from './spinner';

/** The props that make a list fetch its next page as its end comes into view. */
export function pagedList<T>(
  paged: Paged<T>,
): Pick<FlatListProps<T>, 'data' | 'onEndReached' | 'ListFooterComponent'> {
  return {
    data: paged.data,
    onEndReached: paged.loadMore,
    ListFooterComponent: paged.isLoadingMore ? <Spinner /> : null,
  };
}
