import { screen } from '@testing-library/react-native';

import { bookedRide, storedRide, storedSeat } from '@/dev/seed/rides';

import { expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';

test('a joiner who rides half of a ৳300 ride pays ৳75, and the host ৳225', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await openApp(host, `/ride/${rideId}`);
  await tap('Start ride');
  await tap('Yes, start');
  await expectText('Share trip');

  await tap('End ride');
  await tap('Yes, end it');

  await expectText('৳75 to collect');
  expect(screen.getByLabelText('Joya: ৳75 for 5 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: ৳225 for 10 km')).toBeOnTheScreen();
  expect(await storedSeat(rideId, joiner)).toMatchObject({ shareAmount: 75 });
  expect(await storedRide(rideId)).toMatchObject({ status: 'completed', hostShare: 225 });
});
