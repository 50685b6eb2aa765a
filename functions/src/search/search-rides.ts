import { SEARCH_RIDES } from '@/domain/calls/search';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { catchableWindow } from '@/domain/search/journey';
import { type Listing, listingFilter } from '@/domain/search/listing';
import { rankRides } from '@/domain/search/results';

import { defineAction } from '../action';
import { listOf } from '../snapshots';
import { loadBlockedIds } from '../users/blocks';

export const searchRides = defineAction(SEARCH_RIDES, async ({ server, user, request, now }) => {
  const window = catchableWindow(request, now);
  if (window.from > window.to) throw new Refusal('window_passed');

  // Equalities only, which Firestore serves by merging single-field indexes. A limit here would cut the list before ranking.
  const filter = listingFilter(request, window);
  let query = server.db
    .collection(paths.listings)
    .where(filter.field, 'in', filter.slots)
    .where(`heading.${filter.sector}`, '==', true);
  for (const cell of filter.cells) query = query.where(`near.${cell}`, '==', true);

  const [candidates, blockedIds] = await Promise.all([
    query.select('ride').get(),
    loadBlockedIds(server, [user.id]),
  ]);
  const rides = listOf<Pick<Listing, 'ride'>>(candidates).map((listing) => listing.ride);
  return rankRides(rides, request, { user, blockedIds }, now);
});
