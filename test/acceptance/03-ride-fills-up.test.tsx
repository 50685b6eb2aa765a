import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { createRider } from '@/dev/seed/riders';
import { askForSeat, postRide, storedRide } from '@/dev/seed/rides';
import { SEARCH_RIDES } from '@/domain/calls/search';

import { expectText, tap } from '../support/gestures';
import { openApp } from '../support/phone';

test('accepting a request for the only seat makes the ride full, and it leaves the search results', async () => {
  const [host, searcher] = await Promise.all([createRider(), createRider()]);
  const rideId = await postRide(host, { seatsTotal: 1 });
  await askForSeat(rideId, await createRider({ name: 'Joya' }));
  const search = () =>
    callAs(searcher, SEARCH_RIDES, { pickup: km(0), drop: km(5), window: null, womenOnly: false });
  expect(await search()).toMatchObject([{ rideId }]);
  await openApp(host, `/ride/${rideId}`);

  await tap('Accept: Joya');

  await expectText('Full');
  expect(await storedRide(rideId)).toMatchObject({ status: 'full' });
  expect(await search()).toEqual([]);
});
