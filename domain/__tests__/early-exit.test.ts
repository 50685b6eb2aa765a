import { km } from '@/dev/seed/places';

import { dropSeat, endRide } from '../ride-rules/travelling';
import { MINUTE_MS } from '../time';
import { allAboard, apply, NOW, pingAt, sharesOf, started } from './ride-scenes';

function shareOnLeaving(pings, leg = [0, 10]) {
  return sharesOf(apply(allAboard({ joya: leg }), dropSeat, 'joya', pings, NOW)).joya;
}

test('an early end shortens only the legs that were not finished', () => {
  const ride = allAboard({ joya: [0, 5], mita: [0, 10] });

  const ended = apply(ride, endRide, [pingAt(km(6))], NOW);

  expect(sharesOf(ended)).toEqual({ joya: 50, mita: 65, host: 185 });
});

test('a joiner whose pickup was never reached pays nothing', () => {
  const ended = apply(started({ joya: [5, 10] }), endRide, [pingAt(km(3))], NOW);

  expect(sharesOf(ended)).toEqual({ joya: 0, host: 300 });
});

test('leaving almost at once costs almost nothing, and the host carries the rest', () => {
  const left = apply(allAboard({ joya: [0, 10] }), dropSeat, 'joya', [pingAt(km(0.2))], NOW);

  expect(sharesOf(left)).toEqual({ joya: 3, host: 297 });
});

test('riding past the booked drop costs no more', () => {
  expect(shareOnLeaving([pingAt(km(8))], [0, 5])).toBe(75);
});

test('the host’s ping outweighs the joiner’s', () => {
  expect(shareOnLeaving([pingAt(km(2), 'joya'), pingAt(km(6))])).toBe(90);
});

test('the joiner’s ping counts when the host’s is stale', () => {
  const stale = pingAt(km(1), 'host', NOW - 10 * MINUTE_MS);

  expect(shareOnLeaving([stale, pingAt(km(4), 'joya')])).toBe(60);
});

test.each([
  ['missing', []],
  ['another joiner’s', [pingAt(km(4), 'mita')]],
  ['over 2 minutes old', [pingAt(km(4), 'host', NOW - 2 * MINUTE_MS - 1)]],
  ['over 1 km off the route', [pingAt({ ...km(4), lng: 90.41 })]],
  ['within 100 m of the start', [pingAt(km(0.099))]],
  ['within 300 m of the booked drop', [pingAt(km(9.7))]],
])('the booking stands when the ping is %s', (_, pings) => {
  expect(shareOnLeaving(pings)).toBe(150);
});

test.each([
  ['exactly 2 minutes old', pingAt(km(4), 'host', NOW - 2 * MINUTE_MS), 60],
  ['just under 1 km off the route', pingAt({ ...km(4), lng: 90.4097 }), 60],
  ['just over 100 m from the start', pingAt(km(0.101)), 2],
  ['just over 300 m short of the drop', pingAt(km(9.699)), 145],
])('the leg ends at a ping that is %s', (_, ping, share) => {
  expect(shareOnLeaving([ping])).toBe(share);
});
