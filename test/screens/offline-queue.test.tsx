import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRider } from '@/dev/seed/riders';
import { anOffer, postRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';
import { MINUTE_MS } from '@/domain/time';
import { rideQueue } from '@/services/ride-queue';
import { readStored, updateStored } from '@/services/storage';
import { offerLink } from '@/utils/links';

import { network } from '../support/devices/network';
import { expectStored, expectText, expectTextToGo, tap } from '../support/gestures';
import { dhakaMoment } from '../support/moments';
import { openApp, restartApp, setNetwork, switchAccount } from '../support/phone';
import { storedIn } from '../support/stored';

const queueOf = (user) => readStored(rideQueue(user.id));

async function postWhile(networkMode) {
  const host = await createRider();
  await openApp(host, offerLink(anOffer()));
  await setNetwork(networkMode);
  await tap('Post ride');
  await waitFor(async () => expect(await queueOf(host)).toHaveLength(1));
  return host;
}

async function expectPostedOnceBy(host) {
  await expectStored(() => queueOf(host), []);
  expect(await storedIn(paths.rides)).toMatchObject([{ hostId: host.id }]);
}

test('a post whose reply is lost arrives once', async () => {
  const host = await postWhile('deaf');
  await expectText(/Waiting to send/);
  await setNetwork('offline');

  await setNetwork('online');

  await expectPostedOnceBy(host);
  expect(network.requests.filter((url) => url.endsWith('/postRide')).length).toBeGreaterThan(1);
});

test('a post made while calls hang arrives once after a restart', async () => {
  const host = await postWhile('hanging');

  await restartApp();

  await expectPostedOnceBy(host);
});

test('a waiting post is not sent under another account, and is sent when its own returns', async () => {
  const host = await postWhile('offline');
  await expectText(/Waiting to send/);

  await switchAccount(await createRider());
  await expectText(/No rides yet/);
  expect(await storedIn(paths.rides)).toEqual([]);

  await switchAccount(host);
  await expectPostedOnceBy(host);
});

test('a waiting post can be discarded', async () => {
  const host = await postWhile('offline');

  await tap('Discard');
  await tap('Yes, discard it');

  await expectTextToGo(/Waiting to send/);
  expect(await queueOf(host)).toEqual([]);
});

test('a post that has waited over 30 minutes past its time is not published, and can be posted again', async () => {
  const host = await createRider();
  const queuedAt = Date.now() - 31 * MINUTE_MS;
  await updateStored(rideQueue(host.id), () => [
    { rideId: 'late', offer: anOffer(), queuedAt, refusal: null },
  ]);
  await openApp(host);
  await expectText('That departure time has passed.');
  expect(await storedIn(paths.rides)).toEqual([]);

  await tap('Post again');
  await tap('Post ride');

  await expectText('Start ride');
  await expectPostedOnceBy(host);
});

test('a post that is refused after the host has left the form waits on Home, with the reason', async () => {
  const host = await createRider();
  const departAt = dhakaMoment(1, 8);
  await postRide(host, { departAt });
  await openApp(host, offerLink(anOffer({ departAt })));

  await tap('Post ride');
  act(() => router.back());

  await expectText(/Not posted/);
  await expectText('You already have a ride that leaves at this time.');
});

test('after a restart with no internet, Home shows the last rides seen, marked as such', async () => {
  await openApp(await createRider(), offerLink(anOffer()));
  await tap('Post ride');
  await expectText('Start ride');

  await restartApp('offline');

  await expectText('Km 10');
  await expectText('No internet. This is the last we saw.');
});
