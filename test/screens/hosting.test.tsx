import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { askForSeat, bookedRide, postRide, storedRide, storedSeat } from '@/dev/seed/rides';
import { START_RIDE } from '@/domain/calls/rides';

import { expectStored, expectText, expectTextToGo, tap, typeInto } from '../support/gestures';
import { openApp, setNetwork } from '../support/phone';

/** The host has Ride detail open as Joya's request comes in. */
async function requestArrives() {
  const host = await createRider();
  const joiner = await createRider({ name: 'Joya', ratingAvg: 4, ratingSum: 12, ratingCount: 3 });
  const rideId = await postRide(host);
  await openApp(host, `/ride/${rideId}`);
  await expectText(/None waiting/);
  await askForSeat(rideId, joiner);
  await expectText('Joya');
  return { rideId, joiner };
}

test('a request shows the rider’s rating and share, and that accepting locks the fare', async () => {
  await requestArrives();

  await expectText('★ 4 (3)');
  await expectText('Would pay about ৳150');
  await expectText('Accepting locks the fare at ৳300.');
});

test('the host declines a request', async () => {
  const { rideId, joiner } = await requestArrives();

  await tap('Decline: Joya');
  await tap('Yes, decline');

  await expectStored(() => storedSeat(rideId, joiner), { status: 'declined' });
});

test('the host changes the fare before the first accept', async () => {
  await requestArrives();

  await tap('Change the fare');
  await typeInto('Total fare (৳)', '২০০');
  await tap('Save');

  await expectText('Would pay about ৳100');
});

test('the fare can no longer be changed after an accept', async () => {
  await requestArrives();
  await expectText('Change the fare');

  await tap('Accept: Joya');

  await expectTextToGo('Change the fare');
});

test('an accept with no internet says why it failed, and the request stays', async () => {
  const { rideId, joiner } = await requestArrives();
  await setNetwork('offline');

  await tap('Accept: Joya');

  await expectText(/We couldn’t reach Pothmil/);
  expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'requested' });
});

test('the host adds a meeting note and the plate', async () => {
  const { rideId, host } = await bookedRide();
  await openApp(host, `/ride/${rideId}`);

  await tap('Add a meeting note and plate');
  await typeInto('Meeting note', 'Under the footbridge');
  await typeInto('Vehicle’s plate', 'GA 12-3456');
  await tap('Save');

  await expectText('Under the footbridge');
  await expectText('GA 12-3456');
});

test('the host marks a joiner aboard', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await callAs(host, START_RIDE, { rideId });
  await openApp(host, `/ride/${rideId}`);

  await tap('Aboard: Joya');

  await expectStored(() => storedSeat(rideId, joiner), { status: 'aboard' });
});

test('End lists a seat still unmarked, and a no-show leaves the whole fare to the host', async () => {
  const { rideId, host } = await bookedRide();
  await callAs(host, START_RIDE, { rideId });
  await openApp(host, `/ride/${rideId}`);
  await tap('End ride');
  await expectText(/Anyone that you leave unmarked/);

  await tap('No-show: Joya');
  await tap('Yes, mark no-show');
  await expectText('Everyone’s share becomes final.');
  await tap('Yes, end it');

  await expectText('Of a ৳300 fare');
  expect(await storedRide(rideId)).toMatchObject({ status: 'completed', hostShare: 300 });
});
