import type { RideSummary } from '@/domain/ride';
import { type HistoryFilter, historyPager } from '@/services/history';
import { pastRidesSource } from '@/services/rides';

import { useLive } from './use-live';
import { type Paged, usePaged } from './use-paged';
import { useUser } from './use-profile';

export type { HistoryFilter };

/** Enough to find yesterday's two rides among a day's declined and withdrawn requests. */
const RECENT_RIDES = 8;

export function useHistory(filter: HistoryFilter): Paged<RideSummary> {
  return usePaged(historyPager(useUser().id, filter));
}

/** Newest first. */
export function useRecentRides(): RideSummary[] {
  return useLive(pastRidesSource(useUser().id, RECENT_RIDES), { keep: true }).data ?? [];
}
