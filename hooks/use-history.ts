import type { RideSummary } from '@/domain/ride';
import { type HistoryFilter, historyPager } from '@/services/history';
import { recentRidesSource } from '@/services/rides';

import { useLive } from './use-live';
import { type Paged, usePaged } from './use-paged';
import { useUser } from './use-profile';

export type { HistoryFilter };

export function useHistory(filter: HistoryFilter): Paged<RideSummary> {
  return usePaged(historyPager(useUser().id, filter));
}

/** Newest first. */
export function useRecentRides(): RideSummary[] {
  return useLive(recentRidesSource(useUser().id), { keep: true }).data ?? [];
}
