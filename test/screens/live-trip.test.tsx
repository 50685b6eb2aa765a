import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import * as tripActions from '@/components/live-trip/trip-actions';
import { db } from '@/dev/functions/dev-server';
import { setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { addContact, block } from '@/dev/seed/riders';
import { bookedRide, rideUnderWay, storedSeat } from '@/dev/seed/rides';
import { END_RIDE } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { listOf } from '@/functions/src/snapshots';
import { signOut } from '@/services/sign-in';

import { silentCrashReporter } from '../support/crash-reporter';
import { gps, reportFix } from '../support/devices/location';
import { composer } from '../support/devices/telephony';
import { expectText, tap, typeInto } from '../support/gestures';
import { openApp, restartApp, setNetwork } from '../support/phone';

const AMMU = '+8801811111111';

const storedAt = async (path) => listOf(await db.collection(path).get());
const expectTracking = () => waitFor(() => expect(gps.updates).not.toBeNull());
const expectNoTracking = () => waitFor(() => expect(gps.updates).toBeNull());

async function openLiveTrip() {
  const scene = await rideUnderWay();
  await addContact(scene.joiner, { phone: AMMU });
  await openApp(scene.joiner, `/ride/${scene.rideId}/live`);
  return scene;
}

async function beTracked() {
  const scene = await openLiveTrip();
  await tap('Allow location');
  await expectTracking();
  return scene;
}

describe('Live trip', () => {
  test('nothing is tracked before the disclosure is accepted, even with permission', async () => {
    await openLiveTrip();

    await expectText(/every 15 seconds, even when the app is closed/);
    expect(gps.updates).toBeNull();
  });

  test('a ping moves the position and gives the distance to the next stop', async () => {
    await beTracked();

    await reportFix(km(2));

    await expectText('3 km');
    await expectText('Km 5');
    const { pins } = screen.getAllByTestId('map').at(-1).props;
    expect(pins.at(-1)).toMatchObject({ kind: 'position', lat: km(2).lat });
  });

  test('a ping does not redraw the actions', async () => {
    const drawActions = jest.spyOn(tripActions, 'TripActions');
    await beTracked();
    await reportFix({ ...km(1), at: Date.now() - 15 * SECOND_MS });
    await expectText('4 km');
    const draws = drawActions.mock.calls.length;

    await reportFix(km(2));

    await expectText('3 km');
    expect(draws).toBeGreaterThan(0);
    expect(drawActions).toHaveBeenCalledTimes(draws);
  });

  test.each([
    ['denied', { permission: 'denied' }],
    ['only approximate', { isApproximate: true }],
  ])(
    'with location %s the map is blocked, and SOS and getting off stay in reach',
    async (_, state) => {
      Object.assign(gps, state);
      await openLiveTrip();

      await tap('Allow location');

      await expectText('Live trip needs your precise location');
      await expectText('Hold 2 seconds for SOS');
      await expectText('I’ve been dropped');
    },
  );

  test('getting off early lowers the share, stops the pings and leads to Settle up', async () => {
    const { rideId, joiner } = await beTracked();
    gps.point = km(2);

    await tap('I’ve been dropped');
    await tap('Yes, I’ve got off');

    await expectText('Settle up');
    await expectNoTracking();
    expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'dropped', shareAmount: 30 });
    expect(screen.queryByText('You don’t have access to this.')).toBeNull();
    expect(silentCrashReporter.report).not.toHaveBeenCalled();
  });

  test('the ride’s end stops the pings and leads to Settle up', async () => {
    const { rideId, host } = await beTracked();

    await callAs(host, END_RIDE, { rideId });

    await expectText('Settle up');
    await expectNoTracking();
  });

  test('pings resume after the phone is restarted', async () => {
    await beTracked();
    gps.updates = null;

    await restartApp();

    await expectTracking();
    expect(gps.updates.options).toMatchObject({ timeInterval: 15_000, distanceInterval: 0 });
  });

  test('signing out stops the pings', async () => {
    await beTracked();

    await signOut();

    await expectNoTracking();
  });
});

describe('the background task, with no React tree mounted', () => {
  async function closeAppWhileTracked() {
    const scene = await beTracked();
    cleanup();
    return scene;
  }

  test('it sends a fix as a ping', async () => {
    const { rideId, joiner } = await closeAppWhileTracked();

    await reportFix({ ...km(2), at: Date.now() + 0.25 });

    expect(await storedAt(paths.pings)).toMatchObject([
      { rideId, userId: joiner.id, lat: km(2).lat },
    ]);
  });

  test('it skips a fix that comes a second after the last', async () => {
    await closeAppWhileTracked();
    const at = Date.now();
    await reportFix({ ...km(2), at });

    await reportFix({ ...km(3), at: at + SECOND_MS });

    expect(await storedAt(paths.pings)).toMatchObject([{ at }]);
  });

  test('a late fix neither moves the position nor stops the tracking', async () => {
    await closeAppWhileTracked();
    await reportFix(km(2));

    await reportFix({ ...km(1), at: Date.now() - 5 * MINUTE_MS });

    expect(await storedAt(paths.pings)).toMatchObject([{ lat: km(2).lat }]);
    expect(gps.updates).not.toBeNull();
  });

  test('it stops itself once the ride has ended', async () => {
    const { rideId, host } = await closeAppWhileTracked();
    await callAs(host, END_RIDE, { rideId });

    await reportFix(km(2));

    expect(gps.updates).toBeNull();
    expect(await storedAt(paths.pings)).toEqual([]);
  });

  test('it stops itself after longer than any ride lasts', async () => {
    await closeAppWhileTracked();

    await reportFix({ ...km(2), at: Date.now() + 13 * HOUR_MS });

    expect(gps.updates).toBeNull();
  });
});

describe('sharing the trip', () => {
  async function openShareSheet() {
    await openLiveTrip();
    await tap('Share trip');
  }

  test('one tap texts the link to the trusted contact', async () => {
    await openShareSheet();

    await tap('Text it to Ammu');

    await expectText('The link was sent by SMS.');
    expect(await textsSentTo(db, AMMU)).toEqual([expect.stringMatching(/^http\S+\?t=\w{32} Joya/)]);
  });

  test('the composer takes over when the gateway refuses the link', async () => {
    await setGatewayFault(db, AMMU, 'refuse');
    await openShareSheet();

    await tap('Text it to Ammu');

    await expectText(/We couldn’t send the SMS/);
    expect(composer.drafts).toEqual([{ to: [AMMU], text: expect.stringContaining('?t=') }]);
  });

  test('a link that was already made can be shared again offline', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openShareSheet();
    await tap('Copy link');
    await expectText('The link is copied.');
    const [url] = jest.mocked(setStringAsync).mock.lastCall;
    await setNetwork('offline');

    await tap('Send with another app');

    await waitFor(() =>
      expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(url) }),
    );
  });

  test('turning the links off deletes them', async () => {
    await openShareSheet();
    await tap('Copy link');
    await expectText('The link is copied.');

    await tap('Turn off my links');

    await expectText('Your links to this trip no longer work.');
    expect(await storedAt(paths.tripShares)).toEqual([]);
  });
});

describe('blocking and reporting', () => {
  async function openHostMenu() {
    const scene = await bookedRide();
    await openApp(scene.joiner, `/ride/${scene.rideId}`);
    await tap('Block or report Hasan');
    return scene;
  }

  test('a rider is blocked from the ride', async () => {
    const { host, joiner } = await openHostMenu();

    await tap(/You won’t be matched again/);
    await tap('Block');

    await expectText('You have blocked this rider.');
    expect(await storedAt(paths.blocks(joiner.id))).toMatchObject([
      { riderIds: [joiner.id, host.id] },
    ]);
  });

  test('a rider is unblocked from the list', async () => {
    const { host, joiner } = await bookedRide();
    await block(joiner, host);
    await openApp(joiner, '/blocked');

    await tap('Unblock Hasan');

    await expectText('You haven’t blocked anyone');
  });

  test('a report needs a reason', async () => {
    await openHostMenu();
    await tap(/Tell Pothmil what happened/);

    await tap('Send report');

    await expectText('Choose what happened.');
  });

  test('a report whose reply was lost keeps its text, and is filed once when sent again', async () => {
    const { host } = await openHostMenu();
    await tap(/Tell Pothmil what happened/);
    await tap('Harassment', 'radio');
    await typeInto('Details (optional)', 'He kept asking for my number.');
    await setNetwork('deaf');
    await tap('Send report');
    await expectText(/We couldn’t reach Pothmil/);
    await setNetwork('online');

    await tap('Send report');

    await expectText(/An operator will read your report/);
    expect(await storedAt(paths.reports)).toMatchObject([
      { reportedId: host.id, reason: 'harassment', details: 'He kept asking for my number.' },
    ]);
  });
});
