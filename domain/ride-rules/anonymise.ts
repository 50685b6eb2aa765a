import type { Locale } from '../locale';
import { nearestPlace, placePin } from '../nearby-places';
import type { RideState, Stop } from '../ride';
import { encodeRoute } from '../route';
import { ANONYMOUS_RIDER, type User } from '../user';
import { requireSeat, withSeat } from './seats';

/** A pin can mark a front door and its label can name who lives there, so both become the nearest public place. */
function blur(stop: Stop, locale: Locale): Stop {
  return { ...placePin(nearestPlace(stop).place, locale), offsetM: stop.offsetM };
}

/** Takes one person out of a ride's record. Distances and amounts stay, so the others' history still adds up. */
export function anonymise(state: RideState, { id, locale }: User): RideState {
  if (id === state.ride.hostId) {
    const stops = state.ride.stops.map((stop) => blur(stop, locale));
    return {
      ...state,
      ride: { ...state.ride, stops, routePolyline: encodeRoute(stops) },
      meeting: { ...state.meeting, note: '', plate: '' },
    };
  }

  const seat = requireSeat(state, id);
  return withSeat(state, id, {
    rider: ANONYMOUS_RIDER,
    pickup: blur(seat.pickup, locale),
    drop: blur(seat.drop, locale),
    transactionId: null,
  });
}
