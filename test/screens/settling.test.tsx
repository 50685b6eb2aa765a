import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { callAs } from '@/dev/seed/call-as';
import { finishedCommute } from '@/dev/seed/commute';
import { createTestLogins } from '@/dev/seed/logins';
import { completedRide, storedSeat } from '@/dev/seed/rides';
import { PAY_SHARE } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';

import { expectStored, expectText, tap, typeInto } from '../support/gestures';
import { openApp, setNetwork } from '../support/phone';
import { storedIn } from '../support/stored';

const AWAITING_HOST = 'Waiting for the host to confirm your payment.';

/** Nusrat has opened the transfer to Tanvir, who takes bKash. */
async function openTransfer() {
  const cast = await createTestLogins('en');
  const rideId = await finishedCommute(cast);
  await openApp(cast.nusrat, `/ride/${rideId}/settle`);
  await tap('Pay online');
  return { seat: () => storedSeat(rideId, cast.nusrat) };
}

test('a joiner marks her share as paid in cash', async () => {
  const { rideId, joiner } = await completedRide();
  await openApp(joiner, `/ride/${rideId}/settle`);
  await expectText('This host takes cash only.');

  await tap('Pay cash');
  await tap('Yes, I’ve paid');

  await expectText(AWAITING_HOST);
  expect(await storedSeat(rideId, joiner)).toMatchObject({
    paymentMethod: 'cash',
    paymentStatus: 'paid',
  });
});

test('the host’s wallet number is copied in one tap', async () => {
  await openTransfer();

  await tap('Copy: Host’s number');

  await waitFor(() => expect(setStringAsync).toHaveBeenLastCalledWith('01900000002'));
});

test('a transaction ID, however it is typed, makes the share paid', async () => {
  const { seat } = await openTransfer();

  await typeInto('Transaction ID', ' ৯f3k-২ab7cd ');
  await tap('I’ve sent it');

  await expectText(AWAITING_HOST);
  expect(await seat()).toMatchObject({
    paymentMethod: 'online',
    paymentStatus: 'paid',
    transactionId: '9F3K2AB7CD',
  });
});

test('a transaction ID that could not be sent is kept for a retry', async () => {
  const { seat } = await openTransfer();
  await typeInto('Transaction ID', '9F3K2AB7CD');
  await setNetwork('offline');
  await tap('I’ve sent it');
  await expectText(/We couldn’t reach Pothmil/);
  expect(await seat()).toMatchObject({ paymentStatus: 'unpaid' });

  await setNetwork('online');
  await tap('I’ve sent it');

  await expectStored(seat, { paymentStatus: 'paid', transactionId: '9F3K2AB7CD' });
});

test('a failed transfer leaves the share unpaid, and she can switch to cash', async () => {
  const { seat } = await openTransfer();

  await tap('The transfer didn’t work');

  await expectText(/your share is still unpaid/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await tap('Pay cash');
  await tap('Yes, I’ve paid');
  await expectStored(seat, { paymentMethod: 'cash', paymentStatus: 'paid' });
});

test('"Not received" asks first, and then puts a share back to unpaid', async () => {
  const { rideId, host, joiner } = await completedRide();
  await callAs(joiner, PAY_SHARE, { rideId, amount: 75, transactionId: null });
  await openApp(host, `/ride/${rideId}/settle`);

  await tap('Not received: Joya');
  await tap('I haven’t received it');

  await expectText('Unpaid');
  expect(await storedSeat(rideId, joiner)).toMatchObject({ paymentStatus: 'unpaid' });
});

test('a host with no wallet is prompted for one, which then reaches the joiner who owes', async () => {
  const { rideId, host, joiner } = await completedRide();
  await openApp(host, `/ride/${rideId}/settle`);

  await tap('Add a wallet number');
  await tap('Nagad', 'radio');
  await typeInto('Your wallet’s number', '০১৮১২-৩৪৫৬৭৮');
  await tap('Save');

  await expectStored(() => storedSeat(rideId, joiner), {
    hostWallet: { provider: 'nagad', number: '01812345678' },
  });
});

test('a joiner rates the host, once', async () => {
  const { rideId, host, joiner } = await completedRide();
  await openApp(joiner, `/ride/${rideId}/settle`);

  await tap('Rate riders');
  await tap('4 stars', 'radio');
  await typeInto('Comment (optional)', 'On time');
  await tap('Send rating');

  await expectText('You gave 4 stars');
  expect(screen.queryByRole('button', { name: 'Send rating' })).toBeNull();
  expect(await storedIn(paths.ratings)).toMatchObject([
    { fromId: joiner.id, toId: host.id, stars: 4, comment: 'On time' },
  ]);
});
