import { z } from 'zod';

import { because } from './refusal';
import type { Ride } from './ride';
import type { Instant } from './time';
import type { User } from './user';

export const MAX_STARS = 5;
const COMMENT_MAX_LENGTH = 300;

export const verdictSchema = z.object({
  stars: z.int().min(1, because('stars_missing')).max(MAX_STARS),
  comment: z.string().trim().max(COMMENT_MAX_LENGTH, because('comment_too_long')),
});

export type Rating = z.output<typeof verdictSchema> & {
  rideId: string;
  fromId: string;
  toId: string;
  createdAt: Instant;
};

/** The people whom `userId` has finished riding with: they were aboard together, and one of the two has got off. */
export function ratableRiders(ride: Ride, userId: string): { id: string; name: string }[] {
  const riders = [
    { ...ride.host, riderId: ride.hostId, status: 'aboard', fromM: 0, toM: ride.distanceM },
    // A joiner who is not yet marked aboard may never have come.
    ...ride.joiners.filter((joiner) => joiner.status !== 'accepted'),
  ];
  const me = riders.find((rider) => rider.riderId === userId);
  if (!me) return [];

  return riders
    .filter((other) => other !== me && (me.status === 'dropped' || other.status === 'dropped'))
    .filter((other) => Math.min(me.toM, other.toM) > Math.max(me.fromM, other.fromM))
    .flatMap(({ riderId, name }) => (name === null ? [] : [{ id: riderId, name }]));
}

export function addStars(
  user: User,
  stars: number,
): Pick<User, 'ratingSum' | 'ratingCount' | 'ratingAvg'> {
  const ratingSum = user.ratingSum + stars;
  const ratingCount = user.ratingCount + 1;
  return { ratingSum, ratingCount, ratingAvg: ratingSum / ratingCount };
}
