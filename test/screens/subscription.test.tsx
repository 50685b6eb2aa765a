import { screen } from '@testing-library/react-native';

import { devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { chargeStoreAccount, fakeBilling } from '@/dev/stand-ins/billing';
import { useStandInChoices } from '@/dev/stand-ins/choices';
import { REDEEM_RECEIPT } from '@/domain/calls/subscription';
import { loadUser } from '@/functions/src/users/load-users';
import { expectStored, expectText, tap } from '@/test/support/gestures';
import { openApp, restartApp, setNetwork } from '@/test/support/phone';

async function openSubscription(parts = {}) {
  const rider = await createRider();
  await openApp(rider, '/subscription', parts);
  return rider;
}

async function payWithNoConnection() {
  await expectText('৳149');
  await setNetwork('offline');
  await tap('Subscribe');
  await expectText(/don’t pay again/);
}

const buyButton = () => screen.queryByRole('button', { name: 'Subscribe' });

test('the price and the renewal terms are shown before paying', async () => {
  await openSubscription();

  await expectText(/renews by itself at ৳149 every 30 days/);
});

test('with no store, the plan is not on sale', async () => {
  await openSubscription({ billing: null });

  await expectText('Not on sale yet');
  expect(buyButton()).toBeNull();
});

test('nothing can be bought while the price is unknown', async () => {
  const getOffer = () => Promise.reject(new Error('The store is down.'));
  await openSubscription({ billing: { ...fakeBilling, getOffer } });

  await expectText('This didn’t load');
  expect(buyButton()).toBeDisabled();
});

test.each([
  ['cancel', /nothing was charged/],
  ['failure', /didn’t go through/],
])('a purchase that ends in %s says so, and can be tried again', async (purchase, words) => {
  useStandInChoices.setState({ purchase });
  await openSubscription();

  await tap('Subscribe');

  await expectText(words);
  expect(buyButton()).toBeEnabled();
});

test('a pending purchase starts the plan when the store completes it', async () => {
  useStandInChoices.setState({ purchase: 'pending' });
  await openSubscription();
  await tap('Subscribe');
  await expectText(/waiting for your payment/);

  chargeStoreAccount();

  await expectText('You are subscribed');
});

test('a purchase that completed while the app was closed starts the plan', async () => {
  useStandInChoices.setState({ purchase: 'pending' });
  await fakeBilling.purchase();
  chargeStoreAccount();

  await openSubscription();

  await expectText('You are subscribed');
});

describe('a paid receipt that could not be sent', () => {
  test('never leads to a second payment', async () => {
    const purchase = jest.fn(fakeBilling.purchase);
    await openSubscription({ billing: { ...fakeBilling, purchase } });

    await payWithNoConnection();

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(buyButton()).toBeNull();
  });

  test('is sent when the connection returns', async () => {
    await openSubscription();
    await payWithNoConnection();

    await setNetwork('online');

    await expectText('You are subscribed');
  });

  test('is sent after a restart', async () => {
    const rider = await openSubscription();
    await payWithNoConnection();

    await restartApp();

    await expectStored(() => loadUser(devServer, rider.id), { isSubscriber: true });
  });
});

describe('restoring', () => {
  test('brings back what the store account has bought', async () => {
    await fakeBilling.purchase();
    await openSubscription();

    await tap('Restore purchases');

    await expectText('You are subscribed');
  });

  test('says when nothing was bought', async () => {
    await openSubscription();

    await tap('Restore purchases');

    await expectText(/no subscription to restore/);
  });

  test('says when the purchase is another account’s', async () => {
    const { receipt } = await fakeBilling.purchase();
    await callAs(await createRider(), REDEEM_RECEIPT, { receipt });
    await openSubscription();

    await tap('Restore purchases');

    await expectText(/belongs to another Pothmil account/);
  });
});
