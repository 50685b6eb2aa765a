import type { Locale } from '../locale';
import { nearestPlace, placePin } from '../nearby-places';
import type { RideState, Stop } from '../ride';
import { encodeRoute } from '../route';
import { ANONYMOUS_RIDER, type User } from '../user';
import { isSamePlace, requireSeat, withSeat } from './seats';

/** A pin can mark a front door and its label can name who lives there, so both become the nearest public place. */
function blur(stop: Stop, locale: Locale): Stop {
  return { ...placePin(nearestPlace(stop).place, locale), offsetM: stop.offsetM };
}

function withoutHost({ ride, seats, meeting }: RideState, { locale }: User): RideState {
  const stops = ride.stops.map((stop) => blur(stop, locale));
  // A joiner's pickup or drop can be a copy of one of the host's pins, label and all.
  const isCopy = (stop: Stop): boolean =>
    ride.stops.some((hosts) => isSamePlace(hosts, stop) && hosts.label === stop.label);
  const blurCopy = (stop: Stop): Stop => (isCopy(stop) ? blur(stop, locale) : stop);

  return {
    ride: { ...ride, stops, routePolyline: encodeRoute(stops) },
    seats: seats.map((seat) => ({
      ...seat,
      pickup: blurCopy(seat.pickup),
      drop: blurCopy(seat.drop),
    })),
    meeting: { ...meeting, note: '', plate: '' },
  };
}

function withoutJoiner(state: RideState, { id, locale }: User): RideState {
  const seat = requireSeat(state, id);
  return withSeat(state, id, {
    rider: ANONYMOUS_RIDER,
    pickup: blur(seat.pickup, locale),
    drop: blur(seat.drop, locale),
    transactionId: null,
  });
}

/** Takes one person out of a ride's record. Distances and amounts stay, so the others' history still adds up. */
export function anonymise(state: RideState, user: User): RideState {
  return user.id === state.ride.hostId ? withoutHost(state, user) : withoutJoiner(state, user);
}
