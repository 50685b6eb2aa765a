import type { z } from 'zod';

import { quoteShare, type ShareQuote, toSharedRide } from './fare';
import { splitFare } from './fare-split';
import { stretchSchema } from './pin';
import type { Point, Stretch } from './point';
import { because } from './refusal';
import type { Joiner, Ride, Seat, Stop } from './ride';
import { isBeforeStart, sharesFare } from './ride-rules/allowed';
import { positionOnRoute } from './route';
import { MATCH_RADIUS_M, matchRoute } from './route-match';
import { riderCard, type User } from './user';

/** A ride from where one joiner stands: with a seat, waiting for one, or about to ask. */
export type Outlook = ShareQuote & {
  pickup: Stop;
  drop: Stop;
  /** The ride with this joiner aboard: as it is, or as it would be once they are accepted. */
  shared: Ride;
};

function withJoiner(ride: Ride, joiner: Joiner): Ride {
  const joiners = [...ride.joiners, joiner];
  const { hostShare, shares } = splitFare(toSharedRide({ ...ride, joiners }));
  return {
    ...ride,
    hostShare,
    joiners: joiners.map((one) => ({ ...one, share: shares[one.riderId] })),
  };
}

/** `searched` is the stretch that led the user here. Null for the host, and for anyone with no prospect of a seat. */
export function outlookFor(
  ride: Ride,
  user: User,
  seat: Seat | null,
  searched: Stretch | null,
): Outlook | null {
  const joiner = ride.joiners.find(({ riderId }) => riderId === user.id);
  const mayYetJoin = isBeforeStart(ride) && seat?.status !== 'declined' && user.id !== ride.hostId;
  const isBound = seat !== null && (seat.status === 'requested' || sharesFare(seat.status));
  const stretch = isBound ? seat : (searched ?? seat);
  if (!stretch || !(joiner || mayYetJoin)) return null;

  const match = matchRoute(ride.stops, stretch.pickup, stretch.drop);
  const leg = joiner ?? (match && { fromM: match.pickupOffsetM, toM: match.dropOffsetM });
  if (!leg) return null;

  const { fromM, toM } = leg;
  const { share, atMost } = quoteShare(toSharedRide(ride), { seatId: user.id, fromM, toM });
  const me: Joiner = {
    ...riderCard(user),
    riderId: user.id,
    status: 'accepted',
    fromM,
    toM,
    share,
  };
  return {
    share: joiner?.share ?? share,
    atMost,
    pickup: { ...stretch.pickup, offsetM: fromM },
    drop: { ...stretch.drop, offsetM: isBound ? seat.drop.offsetM : toM },
    shared: joiner ? ride : withJoiner(ride, me),
  };
}

/** A pickup and drop that a ride on this route can take. The error goes to the end that is at fault. */
export function stretchOnRouteSchema(route: Point[]): z.ZodType<Stretch, Stretch> {
  return stretchSchema
    .refine(({ pickup }) => positionOnRoute(route, pickup).awayM <= MATCH_RADIUS_M, {
      ...because('off_route'),
      path: ['pickup'],
      abort: true,
    })
    .refine(({ pickup, drop }) => matchRoute(route, pickup, drop) !== null, {
      ...because('off_route'),
      path: ['drop'],
    });
}
