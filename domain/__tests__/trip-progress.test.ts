import { km } from '@/dev/seed/places';

import { routeStops } from '../route';
import { SECOND_MS } from '../time';
import { nextStop, vehicleFix } from '../trip-progress';

const ROUTE = routeStops([km(0), km(4), km(10)]);

describe('the next stop', () => {
  test('a joiner’s drop comes before a later stop of the host’s', () => {
    const drop = { ...km(3), offsetM: 3000 };
    expect(nextStop(ROUTE, [drop], km(1)).stop).toBe(drop);
  });

  test('a stop that has been reached is no longer next', () => {
    expect(nextStop(ROUTE, [], km(4)).stop.label).toBe('Km 10');
  });

  test('past the end of the route, it is the end, with the distance back to it', () => {
    const { stop, awayM } = nextStop(ROUTE, [], km(12));
    expect([stop.label, Math.round(awayM)]).toEqual(['Km 10', 2000]);
  });
});

describe('the vehicle’s position', () => {
  const rideWith = (status) => ({ hostId: 'host', joiners: [{ riderId: 'joya', status }] });
  const hostPing = { userId: 'host', at: 0 };
  const joinerPing = (seconds) => ({ userId: 'joya', at: seconds * SECOND_MS });

  test('it is the host’s, so that the dot does not jump between phones', () => {
    expect(vehicleFix(rideWith('aboard'), [hostPing, joinerPing(20)])).toBe(hostPing);
  });

  test('it is a passenger’s once the host’s phone has gone quiet', () => {
    expect(vehicleFix(rideWith('aboard'), [hostPing, joinerPing(40)]).userId).toBe('joya');
  });

  test('it is never that of a joiner who is still waiting', () => {
    expect(vehicleFix(rideWith('accepted'), [joinerPing(40)])).toBeNull();
  });
});
