import { PREVIEW_RIDE } from '@/domain/calls/search';
import { Refusal } from '@/domain/refusal';
import { whyNotRequest } from '@/domain/ride-rules/allowed';
import { isVisibleTo } from '@/domain/search/results';

import { defineAction } from '../action';
import { readRide } from '../rides/read-ride';
import { loadBlockedIds } from '../users/blocks';

export const previewRide = defineAction(PREVIEW_RIDE, async ({ server, user, request, now }) => {
  const [ride, blockedIds] = await Promise.all([
    readRide(server, request.rideId),
    loadBlockedIds(server, [user.id]),
  ]);
  if (!isVisibleTo(ride, { user, blockedIds })) throw new Refusal('ride_unavailable');
  const reason = whyNotRequest(ride, null, now);
  if (reason) throw new Refusal(reason);
  return ride;
});
