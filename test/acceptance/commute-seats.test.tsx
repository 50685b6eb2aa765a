import { screen } from '@testing-library/react-native';

import { createRider } from '@/dev/seed/riders';
import { paths } from '@/domain/paths';

import { expectStored, expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { fillOffer } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

test('the seats follow the vehicle', async () => {
  await openApp(await createRider(), '/offer');
  const seatsIn = { Rickshaw: '1 seat', Car: '3 seats', CNG: '2 seats', Taxi: '3 seats' };

  for (const [vehicle, seats] of Object.entries(seatsIn)) {
    await tap(vehicle, 'radio');
    expect(await screen.findByText(seats)).toBeOnTheScreen();
  }
});

test('more seats than usual get a hint, and are allowed', async () => {
  await openApp(await createRider());
  await fillOffer();

  await tap('More seats');

  await expectText('This vehicle usually fits 2 besides you.');
  await tap('Post ride');
  await expectStored(() => storedIn(paths.rides), [{ vehicleType: 'cng', seatsTotal: 3 }]);
});
