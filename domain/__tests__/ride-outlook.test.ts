import { km } from '@/dev/seed/places';

import { outlookFor, stretchOnRouteSchema } from '../ride-outlook';
import { apply, ask, booked, HOST, person, posted, started } from './ride-scenes';
import { releaseSeat } from '../ride-rules/joining';
import { findSeat } from '../ride-rules/seats';

const FIRST_HALF = { pickup: km(0), drop: km(5) };

const joyasOutlook = (state, searched) =>
  outlookFor(state.ride, person('joya'), findSeat(state, 'joya'), searched);

test('a searcher is quoted her share beside those aboard, and the most that it could become', () => {
  expect(joyasOutlook(booked({ rumi: [0, 10] }), FIRST_HALF)).toMatchObject({
    share: 50,
    atMost: 75,
  });
});

test('a searcher sees everyone’s share as it would be with her aboard', () => {
  expect(joyasOutlook(booked({ rumi: [0, 10] }), FIRST_HALF).shared).toMatchObject({
    hostShare: 125,
    joiners: [{ share: 125 }, { share: 50 }],
  });
});

test('a waiting request keeps its own stops, whatever she has searched for since', () => {
  expect(joyasOutlook(ask(posted(), 'joya', [2, 8]), FIRST_HALF)).toMatchObject({
    pickup: km(2),
    drop: km(8),
  });
});

test('after withdrawing, she may ask for other stops', () => {
  const state = apply(ask(posted(), 'joya', [2, 8]), releaseSeat, 'joya', 'withdrawn');

  expect(joyasOutlook(state, FIRST_HALF)).toMatchObject(FIRST_HALF);
});

test.each([
  ['she was declined', apply(ask(posted(), 'joya'), releaseSeat, 'joya', 'declined')],
  ['the ride has left without her', started({ rumi: [0, 10] })],
])('no share is quoted once %s', (_, state) => {
  expect(joyasOutlook(state, FIRST_HALF)).toBeNull();
});

test('the host is quoted no share as a joiner', () => {
  expect(outlookFor(posted().ride, HOST, null, FIRST_HALF)).toBeNull();
});

test.each([
  ['a pickup far from the route', 'pickup', { pickup: km(-2), drop: km(5) }],
  ['a drop far from the route', 'drop', { pickup: km(0), drop: km(12) }],
  ['the wrong direction', 'drop', { pickup: km(5), drop: km(2) }],
])('%s is refused at the %s', (_, field, stretch) => {
  const { error } = stretchOnRouteSchema([km(0), km(10)]).safeParse(stretch);

  expect(error.issues).toMatchObject([{ path: [field], message: 'off_route' }]);
});
