import { collection, getAggregateFromServer, orderBy, query, sum, where } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import type { RideSummary } from '@/domain/ride';

import { type Pager, queryPager } from './pages';
import { parts } from './parts';

export type Balance = Pick<RideSummary, 'owes' | 'owed'>;
export type HistoryFilter = 'all' | keyof Balance;

/** Past rides newest first, or unsettled ones largest first. */
export function historyPager(userId: string, filter: HistoryFilter): Pager<RideSummary> {
  const path = paths.rideSummaries(userId);
  return filter === 'all'
    ? queryPager(path, filter, [where('phase', '==', 'past'), orderBy('departAt', 'desc')])
    : queryPager(path, filter, [where(filter, '>', 0), orderBy(filter, 'desc')]);
}

/** Firestore adds these up itself, for one read each, however long the history is. */
export async function fetchBalance(userId: string): Promise<Balance> {
  const summaries = collection(parts().firebase.db, paths.rideSummaries(userId));
  const total = async (field: keyof Balance): Promise<number> => {
    const unsettled = query(summaries, where(field, '>', 0));
    return (await getAggregateFromServer(unsettled, { taka: sum(field) })).data().taka;
  };
  const [owes, owed] = await Promise.all([total('owes'), total('owed')]);
  return { owes, owed };
}
