import { screen } from '@testing-library/react-native';

import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { createRider } from '@/dev/seed/riders';
import { bookedRide, postRide, storedSeat, takeSeat } from '@/dev/seed/rides';
import { CANCEL_RIDE, EDIT_FARE, START_RIDE } from '@/domain/calls/rides';
import { CREATE_ALERT } from '@/domain/calls/search';
import { ACCEPT_SEAT } from '@/domain/calls/seats';
import { findLink, joinLink, resultsLink } from '@/utils/links';

import { expectText, tap } from '../support/gestures';
import { dhakaMoment } from '../support/moments';
import { openApp, setNetwork } from '../support/phone';
import { pastePoint, pickMoment } from '../support/planning-gestures';

const JOURNEY = { pickup: km(0), drop: km(5), window: null, womenOnly: false };

async function openRide(details) {
  const host = await createRider({ name: 'Hasan', ratingAvg: 4.5, ratingSum: 9, ratingCount: 2 });
  return { host, joiner: await createRider(), rideId: await postRide(host, details) };
}

test('a result shows the host, the badge, the rating, the overlap, the walk and the share', async () => {
  const { joiner } = await openRide();

  await openApp(joiner, resultsLink(JOURNEY));

  const card = await screen.findByRole('button', { name: 'Hasan' });
  for (const fact of [/Verified/, /★ 4\.5 \(2\)/, /100% overlap/, /0 m walk/, /৳75/]) {
    expect(card).toHaveTextContent(fact);
  }
});

test('a search in a time window finds tomorrow’s ride', async () => {
  const { joiner } = await openRide({ departAt: dhakaMoment(1, 8.5) });
  await openApp(joiner, findLink(JOURNEY));

  await tap('Later', 'radio');
  await pickMoment('Leaving after', dhakaMoment(1, 8));
  await tap('Search');

  await expectText('Tomorrow, 8:30 AM');
});

test('a search with no internet says so, and runs when the connection returns', async () => {
  const { joiner } = await openRide();
  await openApp(joiner, findLink(JOURNEY));
  await setNetwork('offline');
  await tap('Search');
  await expectText('No internet');

  await setNetwork('online');

  await expectText('Hasan');
});

test('a joiner asks for a seat, and sees the host’s accept as it happens', async () => {
  const { rideId, host, joiner } = await openRide();
  await openApp(joiner, resultsLink(JOURNEY));
  await tap('Hasan');
  await tap('Request to join');
  await expectText('Waiting for the host’s answer.');

  await callAs(host, ACCEPT_SEAT, { rideId, riderId: joiner.id });

  await expectText('Give up my seat');
  expect(screen.getByLabelText('You: ৳75 for 5 km')).toBeOnTheScreen();
});

test('a joiner moves her pickup before asking, and is quoted for the new stretch', async () => {
  const { rideId, joiner } = await openRide();
  await openApp(joiner, joinLink(rideId, JOURNEY));

  await tap('Change pickup or drop');
  await pastePoint('Your pickup', km(1));
  await tap('Done');

  await expectText(/at most ৳60/);
  await tap('Request to join');
  await expectText('Waiting for the host’s answer.');
  expect(await storedSeat(rideId, joiner)).toMatchObject({ pickup: { offsetM: 1000 } });
});

test('a ride that has filled since she heard of it leads to another search', async () => {
  const { rideId } = await bookedRide({ seatsTotal: 1 });
  await openApp(await createRider(), joinLink(rideId, JOURNEY));

  await tap('Find another ride');
  await tap('Search');

  await expectText('No rides on your route');
});

test('an alert that she has set shows under the results, and is not offered twice', async () => {
  const { joiner } = await openRide();
  await callAs(joiner, CREATE_ALERT, { alertId: 'earlier', journey: JOURNEY });

  await openApp(joiner, resultsLink(JOURNEY));

  await expectText('See my alerts');
  expect(screen.queryByText('Tell me when one appears')).toBeNull();
});

test('a fare raised while she looks is shown to her before any request is made', async () => {
  const { rideId, host, joiner } = await openRide();
  await openApp(joiner, joinLink(rideId, JOURNEY));
  await expectText('৳300 for 10 km');
  await callAs(host, EDIT_FARE, { rideId, fareTotal: 400 });

  await tap('Request to join');

  await expectText(/The host has just raised the fare/);
  await expectText('৳400 for 10 km');
  expect(await storedSeat(rideId, joiner)).toBeUndefined();
});

test('her share falls as another rider joins, and "at most" stays', async () => {
  const { rideId, joiner } = await bookedRide();
  await openApp(joiner, `/ride/${rideId}`);

  await takeSeat(rideId, await createRider());

  expect(await screen.findByLabelText('You: ৳50 for 5 km')).toBeOnTheScreen();
  await expectText(/at most ৳75/);
});

test('a joiner gives up her seat before the start', async () => {
  const { rideId, joiner } = await bookedRide();
  await openApp(joiner, `/ride/${rideId}`);

  await tap('Give up my seat');
  await tap('Yes, withdraw');

  await expectText('Withdrawn');
  expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'withdrawn' });
});

test('a cancelled ride leads to a search for another', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await openApp(joiner, `/ride/${rideId}`);

  await callAs(host, CANCEL_RIDE, { rideId });

  await expectText('Cancelled');
  await tap('Find another ride');
  await expectText('Going your way');
});

test('a joiner who was not picked up leaves the ride, and owes nothing', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await callAs(host, START_RIDE, { rideId });
  await openApp(joiner, `/ride/${rideId}`);

  await tap('I wasn’t picked up');
  await tap('Yes, leave the ride');

  await expectText('No-show');
  expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'no_show', shareAmount: 0 });
});
