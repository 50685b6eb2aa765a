import { POST_RIDE } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { createRide } from '@/domain/ride-rules/hosting';

import { defineAction } from '../action';
import { commitRides } from './change-ride';
import { requireReadyToRide } from './require-ready';

export const postRide = defineAction(POST_RIDE, (context) =>
  commitRides(context, async (tx) => {
    const { server, user, request, now } = context;

    // A retry must find its ride before any check that has stopped holding since.
    const existing = await tx.get(server.db.doc(paths.ride(request.rideId)));
    if (existing.exists) {
      if (existing.get('hostId') !== user.id) throw new Refusal('not_host');
      return [];
    }

    const host = await requireReadyToRide(server, tx, user.id);
    const after = createRide(request, host, now);
    const twins = await tx.get(
      server.db
        .collection(paths.rideSummaries(user.id))
        .where('departAt', '==', after.ride.departAt)
        .where('phase', '==', 'upcoming')
        .where('role', '==', 'host'),
    );
    if (!twins.empty) throw new Refusal('already_posted');
    return [{ before: null, after }];
  }),
);
