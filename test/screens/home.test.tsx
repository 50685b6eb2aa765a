import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { completedRide, postRide } from '@/dev/seed/rides';
import { CANCEL_RIDE } from '@/domain/calls/rides';
import { DAY_MS } from '@/domain/time';

import { leaveApp, returnToApp } from '../support/devices/app-state';
import { expectText, tap } from '../support/gestures';
import { dhakaMoment } from '../support/moments';
import { openApp } from '../support/phone';

test('a host’s later rides that nobody has asked for wait behind one button', async () => {
  const host = await createRider();
  for (const hour of [8, 9, 10]) await postRide(host, { departAt: dhakaMoment(1, hour) });
  await openApp(host);
  await expectText('Tomorrow, 9:00 AM');
  expect(screen.queryByText('Tomorrow, 10:00 AM')).toBeNull();

  await tap('Show all 3 rides');

  await expectText('Tomorrow, 10:00 AM');
});

test('cancelling the rides ahead leaves the last ride and the commute on Home', async () => {
  const { host } = await completedRide();
  for (let n = 0; n < 8; n++) {
    const rideId = await postRide(host, { departAt: dhakaMoment(2, 8) });
    await callAs(host, CANCEL_RIDE, { rideId });
  }

  await openApp(host);

  await expectText('Your last ride');
  await expectText('Ride again');
});

test('two quick taps open one screen', async () => {
  await openApp(await createRider());
  const find = screen.getByRole('button', { name: 'Find a ride' });

  fireEvent.press(find);
  fireEvent.press(find);

  await tap('Back');
  expect(router.canGoBack()).toBe(false);
});

describe('on a phone whose clock is a day fast', () => {
  const realNow = Date.now;
  afterEach(() => {
    Date.now = realNow;
  });

  test('Home says that the clock is wrong', async () => {
    await openApp(await createRider());
    await expectText(/No rides yet/);
    expect(screen.queryByText('Your phone’s clock is wrong')).toBeNull();

    leaveApp();
    Date.now = () => realNow() + DAY_MS;
    returnToApp();

    await expectText('Your phone’s clock is wrong');
  });
});
