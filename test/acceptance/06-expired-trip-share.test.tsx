import { setStringAsync } from 'expo-clipboard';

import { callAs } from '@/dev/seed/call-as';
import { rideUnderWay } from '@/dev/seed/rides';
import { END_RIDE } from '@/domain/calls/rides';
import { MINUTE_MS } from '@/domain/time';

import { expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';

const pageAt = async (url) => (await fetch(url)).text();

test('a trip link shows "Trip ended" once the ride has been over for more than 2 hours', async () => {
  const { rideId, host, joiner } = await rideUnderWay();
  await openApp(joiner, `/ride/${rideId}/live`);
  await tap('Share trip');
  await tap('Copy link');
  await expectText('The link is copied.');
  const [url] = jest.mocked(setStringAsync).mock.lastCall;
  expect(await pageAt(url)).toContain('Joya’s trip');

  await callAs(host, END_RIDE, { rideId }, Date.now() - 121 * MINUTE_MS);

  const page = await pageAt(url);
  expect(page).toContain('Trip ended');
  expect(page).not.toContain('Joya');
});
