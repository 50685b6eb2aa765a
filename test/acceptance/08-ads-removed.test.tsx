import { screen } from '@testing-library/react-native';

import { devServer } from '@/dev/functions/dev-server';
import { createRider } from '@/dev/seed/riders';
import { loadUser } from '@/functions/src/users/load-users';
import { expectText, tap } from '@/test/support/gestures';
import { openApp } from '@/test/support/phone';

test('completing the purchase makes a subscriber, and the banner leaves Home', async () => {
  const rider = await createRider();
  await openApp(rider);
  await expectText('Advertisement');

  await tap('Help', 'tab');
  await tap(/Subscription/);
  await tap('Subscribe');
  await expectText('You are subscribed');
  await tap('Back');
  await tap('Home', 'tab');

  await expectText('Find a ride');
  expect(screen.queryByText('Advertisement')).toBeNull();
  expect(await loadUser(devServer, rider.id)).toMatchObject({ isSubscriber: true });
});
