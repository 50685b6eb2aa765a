import { cleanup } from '@testing-library/react-native';

import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { END_RIDE } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { signOut } from '@/services/sign-in';

import { leaveApp, returnToApp } from '../support/devices/app-state';
import { gps, reportFix } from '../support/devices/location';
import { expectText, tap } from '../support/gestures';
import {
  expectNoTracking,
  expectTracking,
  openLiveTrip,
  openTrackedTrip,
} from '../support/live-trip';
import { restartApp } from '../support/phone';
import { storedIn } from '../support/stored';

describe('starting and stopping', () => {
  test('nothing is tracked before the disclosure is accepted, even with permission', async () => {
    await openLiveTrip();

    await expectText(/every 15 seconds, even when the app is closed/);
    expect(gps.updates).toBeNull();
  });

  test('tracking waits until the app is in front, where Android lets it start', async () => {
    await openLiveTrip();
    await tap('Allow location');
    leaveApp();
    await expectText('No location yet');
    expect(gps.updates).toBeNull();

    returnToApp();

    await expectTracking();
  });

  test('the ride’s end stops the pings and leads to Settle up', async () => {
    const { rideId, host } = await openTrackedTrip();

    await callAs(host, END_RIDE, { rideId });

    await expectText('Settle up');
    await expectNoTracking();
  });

  test('pings resume after the phone is restarted', async () => {
    await openTrackedTrip();
    gps.updates = null;

    await restartApp();

    await expectTracking();
    expect(gps.updates.options).toMatchObject({ timeInterval: 15_000, distanceInterval: 0 });
  });

  test('signing out stops the pings', async () => {
    await openTrackedTrip();

    await signOut();

    await expectNoTracking();
  });
});

describe('with the phone’s location switched off', () => {
  beforeEach(async () => {
    gps.isSwitchedOn = false;
    await openLiveTrip();
    await tap('Allow location');
    await expectText('Your phone’s location is off');
  });

  test('one tap turns it on, and the pings start', async () => {
    await tap('Turn on location');

    await expectTracking();
  });

  test('the pings start when it is turned on without leaving the app', async () => {
    gps.isSwitchedOn = true;

    await expectTracking();
  });
});

describe('the background task, with no React tree mounted', () => {
  async function closeAppWhileTracked() {
    const scene = await openTrackedTrip();
    cleanup();
    return scene;
  }

  test('it sends a fix as a ping', async () => {
    const { rideId, joiner } = await closeAppWhileTracked();

    await reportFix({ ...km(2), at: Date.now() + 0.25 });

    expect(await storedIn(paths.pings)).toMatchObject([
      { rideId, userId: joiner.id, lat: km(2).lat },
    ]);
  });

  test('it skips a fix that comes a second after the last', async () => {
    await closeAppWhileTracked();
    const at = Date.now();
    await reportFix({ ...km(2), at });

    await reportFix({ ...km(3), at: at + SECOND_MS });

    expect(await storedIn(paths.pings)).toMatchObject([{ at }]);
  });

  test('a late fix neither moves the position nor stops the tracking', async () => {
    await closeAppWhileTracked();
    await reportFix(km(2));

    await reportFix({ ...km(1), at: Date.now() - 5 * MINUTE_MS });

    expect(await storedIn(paths.pings)).toMatchObject([{ lat: km(2).lat }]);
    expect(gps.updates).not.toBeNull();
  });

  test('it stops itself once the ride has ended', async () => {
    const { rideId, host } = await closeAppWhileTracked();
    await callAs(host, END_RIDE, { rideId });

    await reportFix(km(2));

    expect(gps.updates).toBeNull();
    expect(await storedIn(paths.pings)).toEqual([]);
  });

  test('it stops itself after longer than any ride lasts', async () => {
    await closeAppWhileTracked();

    await reportFix({ ...km(2), at: Date.now() + 13 * HOUR_MS });

    expect(gps.updates).toBeNull();
  });
});
