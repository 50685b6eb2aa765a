import { finishedCommute } from '@/dev/seed/commute';
import { createTestLogins } from '@/dev/seed/logins';
import { pinAt } from '@/dev/seed/places';
import { postRide, storedRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { expectStored, expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { storedIn } from '../support/stored';

/** Tanvir drove from Mirpur 10 to Gulshan 1 yesterday, a little later in the day than it is now. */
async function yesterdaysCommute() {
  const cast = await createTestLogins('en');
  const thisMinute = Date.now() - (Date.now() % MINUTE_MS);
  const past = await storedRide(await finishedCommute(cast, thisMinute - DAY_MS + 3 * HOUR_MS));
  return { ...cast, past };
}

async function openRides() {
  return (await storedIn(paths.rides)).filter(({ status }) => status === 'open');
}

test('a host posts yesterday’s ride again from Home in two taps', async () => {
  const { tanvir, past } = await yesterdaysCommute();
  await openApp(tanvir);

  await tap('Ride again');
  await tap('Post ride');

  const { stops, vehicleType, seatsTotal, fareTotal } = past;
  await expectStored(openRides, [
    { stops, vehicleType, seatsTotal, fareTotal, departAt: past.departAt + DAY_MS },
  ]);
});

test('a joiner asks for today’s seat on yesterday’s stretch from Home in three taps', async () => {
  const { nusrat, imran, past } = await yesterdaysCommute();
  const rideId = await postRide(imran, { pins: past.stops, departAt: past.departAt + DAY_MS });
  await openApp(nusrat);

  await tap('Ride again');
  await tap('Imran Hossain');
  await tap('Request to join');

  await expectStored(
    () => storedIn(paths.seats(rideId)),
    [{ riderId: nusrat.id, pickup: pinAt('Shewrapara'), drop: pinAt('Mohakhali') }],
  );
});

test('a host’s return trip, from History, has the stops in reverse', async () => {
  const { tanvir } = await yesterdaysCommute();
  await openApp(tanvir, '/history');
  await expectText('All rides');

  await tap('Return trip');
  await tap('Post ride');

  const stops = ['Gulshan 1', 'Agargaon', 'Mirpur 10'].map((label) => ({ label }));
  await expectStored(openRides, [{ stops }]);
});

test('a joiner’s return trip searches the other way', async () => {
  const { nusrat, imran, past } = await yesterdaysCommute();
  await postRide(imran, { pins: past.stops.toReversed() });
  await openApp(nusrat);

  await tap('Return trip');
  await tap('Search');

  await expectText('Gulshan 1 to Mirpur 10');
});
