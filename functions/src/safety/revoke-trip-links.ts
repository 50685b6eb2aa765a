import { REVOKE_TRIP_LINKS } from '@/domain/calls/safety';
import { paths } from '@/domain/paths';

import { defineAction } from '../action';
import { deleteAll } from '../delete-batch';

export const revokeTripLinks = defineAction(REVOKE_TRIP_LINKS, ({ server, user, request }) =>
  deleteAll(
    server.db
      .collection(paths.tripShares)
      .where('rideId', '==', request.rideId)
      .where('riderId', '==', user.id),
  ),
);
