import { rideJustLeft } from '../ride-just-left';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const NOW = Date.parse('2027-01-10T03:00Z');
const RIDDEN = {
  phase: 'past',
  role: 'joiner',
  tookPart: true,
  rideStatus: 'completed',
  departAt: NOW - HOUR_MS,
  endedAt: NOW - MINUTE_MS,
};

test.each([
  ['has just ended', {}],
  ['goes on without her', { rideStatus: 'in_progress', endedAt: null }],
  ['was cancelled on her at departure', { rideStatus: 'cancelled' }],
])('a ride that %s counts', (_, facts) => {
  const ride = { ...RIDDEN, ...facts };

  expect(rideJustLeft([ride], NOW)).toBe(ride);
});

test.each([
  ['ended over 2 hours ago', { endedAt: NOW - 2 * HOUR_MS - 1 }],
  ['she only asked to join', { tookPart: false }],
  ['was cancelled a day ahead', { rideStatus: 'cancelled', departAt: NOW + DAY_MS }],
  ['she cancelled as its host', { rideStatus: 'cancelled', role: 'host' }],
])('a ride that %s does not count', (_, facts) => {
  expect(rideJustLeft([{ ...RIDDEN, ...facts }], NOW)).toBeUndefined();
});

test('of two rides, the one that ended later counts', () => {
  const earlier = { ...RIDDEN, endedAt: NOW - HOUR_MS };

  expect(rideJustLeft([earlier, RIDDEN], NOW)).toBe(RIDDEN);
});
