import { callAs } from '@/dev/seed/call-as';
import { completedRide, storedSeat } from '@/dev/seed/rides';
import { PAY_SHARE } from '@/domain/calls/settling';

import { expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';

test('a share paid in cash becomes confirmed when the host confirms receipt', async () => {
  const { rideId, host, joiner } = await completedRide();
  await callAs(joiner, PAY_SHARE, { rideId, amount: 75, transactionId: null });
  await openApp(host, `/ride/${rideId}/settle`);

  await tap('Confirm receipt: Joya');

  await expectText('Confirmed');
  expect(await storedSeat(rideId, joiner)).toMatchObject({
    paymentMethod: 'cash',
    paymentStatus: 'confirmed',
  });
});
