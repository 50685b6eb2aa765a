import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { completedRide, postRide } from '@/dev/seed/rides';
import { CANCEL_RIDE } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';

import { expectText, scrollToEnd, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { storedIn } from '../support/stored';

async function expectBalance(side, amount) {
  expect(await screen.findByRole('summary', { name: `${side}: ${amount}` })).toBeOnTheScreen();
}

test('an empty history leads to a search', async () => {
  await openApp(await createRider(), '/history');
  await expectText('No past rides');

  await tap('Find a ride');

  await expectText('Search');
});

test.each([
  ['joiner', 'You owe', '৳75'],
  ['host', 'You are owed', '৳225'],
])('a %s sees the ride’s share and status, and what is outstanding', async (role, side, share) => {
  const scene = await completedRide();

  await openApp(scene[role], '/history');

  await expectBalance(side, '৳75');
  expect(await screen.findByRole('button', { name: 'Unpaid' })).toHaveTextContent(share, {
    exact: false,
  });
});

test('History shows a payment on coming back to it', async () => {
  const { joiner } = await completedRide();
  await openApp(joiner, '/history');
  await expectBalance('You owe', '৳75');
  await tap('Unpaid');
  await tap('Pay cash');
  await tap('Yes, I’ve paid');
  await expectText('Waiting for the host to confirm your payment.');

  await tap('Back');

  await expectBalance('You owe', '৳0');
  await expectText('Paid');
});

async function openHistoryOf(count) {
  const host = await createRider();
  await callAs(host, CANCEL_RIDE, { rideId: await postRide(host) });
  const [summary] = await storedIn(paths.rideSummaries(host.id));
  const copies = db.batch();
  for (let n = 1; n < count; n++) {
    const rideId = `copy-${n}`;
    copies.set(db.doc(paths.rideSummary(host.id, rideId)), { ...summary, rideId });
  }
  await copies.commit();
  await openApp(host, '/history');
  await expectText('Cancelled');
}

test('a long history is read a page at a time', async () => {
  await openHistoryOf(22);

  const lengths = await scrollToEnd();

  expect(lengths).toEqual({ before: 20, after: 22 });
});

test('leaving History keeps only two pages to read again, however far it was scrolled', async () => {
  await openHistoryOf(42);
  await scrollToEnd();
  await scrollToEnd();

  await tap('Home', 'tab');

  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(40));
});
