import { screen } from '@testing-library/react-native';

import * as tripActions from '@/components/live-trip/trip-actions';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { bookedRide, storedSeat } from '@/dev/seed/rides';
import { EDIT_MEETING, START_RIDE } from '@/domain/calls/rides';
import { SECOND_MS } from '@/domain/time';

import { silentCrashReporter } from '../support/crash-reporter';
import { gps, reportFix } from '../support/devices/location';
import { expectText, tap } from '../support/gestures';
import { expectNoTracking, openLiveTrip, openTrackedTrip } from '../support/live-trip';
import { openApp, setNetwork } from '../support/phone';

test('a ping moves the position and gives the distance to the next stop', async () => {
  await openTrackedTrip();

  await reportFix(km(2));

  await expectText('3 km');
  await expectText('Km 5');
  const { pins } = screen.getAllByTestId('map').at(-1).props;
  expect(pins.at(-1)).toMatchObject({ kind: 'position', lat: km(2).lat });
});

test('a ping does not redraw the actions', async () => {
  const drawActions = jest.spyOn(tripActions, 'TripActions');
  await openTrackedTrip();
  await reportFix({ ...km(1), at: Date.now() - 15 * SECOND_MS });
  await expectText('4 km');
  const draws = drawActions.mock.calls.length;

  await reportFix(km(2));

  await expectText('3 km');
  expect(draws).toBeGreaterThan(0);
  expect(drawActions).toHaveBeenCalledTimes(draws);
});

test('the position still moves with no network', async () => {
  await openTrackedTrip();
  await reportFix({ ...km(1), at: Date.now() - 15 * SECOND_MS });
  await expectText('4 km');
  await setNetwork('offline');

  await reportFix(km(2));

  await expectText('3 km');
});

test('a joiner who is still waiting sees the plate and the meeting note', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await callAs(host, EDIT_MEETING, { rideId, note: 'By the footbridge', plate: 'THA 11-2233' });
  await callAs(host, START_RIDE, { rideId });
  await openApp(joiner, `/ride/${rideId}/live`);

  await tap('Allow location');

  await expectText(/THA 11-2233/);
  await expectText('By the footbridge');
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
  const { rideId, joiner } = await openTrackedTrip();
  gps.point = km(2);

  await tap('I’ve been dropped');
  await tap('Yes, I’ve got off');

  await expectText('Settle up');
  await expectNoTracking();
  expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'dropped', shareAmount: 30 });
  expect(screen.queryByText('You don’t have access to this.')).toBeNull();
  expect(silentCrashReporter.report).not.toHaveBeenCalled();
});
