import { RATE_RIDER } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';
import { addStars, ratableRiders, type Rating } from '@/domain/rating';
import { Refusal } from '@/domain/refusal';

import { defineAction } from '../action';
import { readRide } from '../rides/read-ride';
import { liveUser } from '../users/load-users';

export const rateRider = defineAction(RATE_RIDER, async ({ server, user, request, now }) => {
  const { rideId, riderId: toId, stars, comment } = request;
  const ride = await readRide(server, rideId);
  if (!ratableRiders(ride, user.id).some(({ id }) => id === toId)) {
    throw new Refusal('did_not_ride_together');
  }

  const ratingRef = server.db.collection(paths.ratings).doc(`${rideId}_${user.id}_${toId}`);
  await server.db.runTransaction(async (tx) => {
    const [earlier, profile] = await tx.getAll(ratingRef, server.db.doc(paths.user(toId)));
    const rated = liveUser(profile);
    if (earlier.exists || !rated) return;

    const rating: Rating = { rideId, fromId: user.id, toId, stars, comment, createdAt: now };
    tx.create(ratingRef, rating);
    tx.update(profile.ref, addStars(rated, stars));
  });
});
