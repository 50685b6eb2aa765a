import { quoteShare, type ShareQuote } from '../fare';
import { hasBlockedMember, mayRideWomenOnly } from '../ride-rules/allowed';
import { matchRoute, type RouteMatch } from '../route-match';
import type { Instant } from '../time';
import type { User } from '../user';
import { catchableWindow, type Journey } from './journey';
import type { ListedRide } from './listing';

/** Someone looking for a ride. `blockedIds` holds blocks in both directions. */
export type Searcher = { user: User; blockedIds: string[] };

export type SearchResult = ShareQuote &
  Pick<ListedRide, 'host' | 'departAt' | 'vehicleType' | 'womenOnly' | 'cashOnly' | 'seatsLeft'> & {
    rideId: string;
    fromLabel: string;
    toLabel: string;
    overlapPercent: number;
    walkM: number;
  };

type Company = Pick<ListedRide, 'memberIds' | 'womenOnly'>;

/** Whether the ride could take this person as a new joiner, blocks aside. */
export function isOpenTo(ride: Company, user: User): boolean {
  return !ride.memberIds.includes(user.id) && (!ride.womenOnly || mayRideWomenOnly(user));
}

/** Whether the ride may be put before this person at all. */
export function isVisibleTo(ride: Company, { user, blockedIds }: Searcher): boolean {
  return isOpenTo(ride, user) && !hasBlockedMember(ride, blockedIds);
}

/** The one place that decides whether a ride suits a journey, for searches and alerts alike. */
export function matchJourney(
  ride: Pick<ListedRide, 'stops' | 'departAt' | 'womenOnly'>,
  journey: Journey,
  now: Instant,
): RouteMatch | null {
  const { from, to } = catchableWindow(journey, now);
  if (ride.departAt < from || ride.departAt > to) return null;
  if (journey.womenOnly && !ride.womenOnly) return null;
  return matchRoute(ride.stops, journey.pickup, journey.drop);
}

function resultFor(
  ride: ListedRide,
  journey: Journey,
  searcher: Searcher,
  now: Instant,
): SearchResult | null {
  const match = matchJourney(ride, journey, now);
  if (!match || !isVisibleTo(ride, searcher)) return null;

  const leg = { seatId: searcher.user.id, fromM: match.pickupOffsetM, toM: match.dropOffsetM };
  return {
    ...quoteShare(ride, leg),
    rideId: ride.id,
    host: ride.host,
    departAt: ride.departAt,
    vehicleType: ride.vehicleType,
    womenOnly: ride.womenOnly,
    cashOnly: ride.cashOnly,
    seatsLeft: ride.seatsLeft,
    fromLabel: ride.stops[0].label,
    toLabel: ride.stops[ride.stops.length - 1].label,
    overlapPercent: Math.round(match.overlap * 100),
    walkM: match.walkM,
  };
}

/** Best first: by whole percent of overlap, then the shorter walk, then the earlier departure. */
export function rankRides(
  rides: ListedRide[],
  journey: Journey,
  searcher: Searcher,
  now: Instant,
): SearchResult[] {
  return rides
    .flatMap((ride) => resultFor(ride, journey, searcher, now) ?? [])
    .sort(
      (a, b) => b.overlapPercent - a.overlapPercent || a.walkM - b.walkM || a.departAt - b.departAt,
    );
}
