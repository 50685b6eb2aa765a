import { randomBytes } from 'node:crypto';

import { CREATE_TRIP_LINK } from '@/domain/calls/safety';
import { Refusal } from '@/domain/refusal';
import { latestExpiry, type TripShare } from '@/domain/trip-share';

import { defineAction } from '../action';
import { spendDailyAllowance } from '../rate-limit';
import { tripShareRef, tripUrl } from './trip-links';
import { readRide } from '../rides/read-ride';

const TOKEN_BYTES = 16;
const LINKS_A_DAY = 50;

export const createTripLink = defineAction(CREATE_TRIP_LINK, async (context) => {
  const { server, user, request, now } = context;
  const ride = await readRide(server, request.rideId);
  if (!ride.memberIds.includes(user.id)) throw new Refusal('not_on_ride');
  if (ride.endedAt !== null) throw new Refusal('ride_over');
  await spendDailyAllowance(server, `trip-links/${user.id}`, LINKS_A_DAY, now);

  // Hex, because some SMS apps leave a trailing dash or underscore out of a link.
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const share: TripShare = {
    rideId: ride.id,
    riderId: user.id,
    textedTo: [],
    expiresAt: latestExpiry(ride),
  };
  await tripShareRef(server, token).create(share);
  return { token, url: tripUrl(server, token) };
});
