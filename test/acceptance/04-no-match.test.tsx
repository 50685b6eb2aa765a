import { km } from '@/dev/seed/places';
import { createRider } from '@/dev/seed/riders';
import { postRide } from '@/dev/seed/rides';

import { expectText } from '../support/gestures';
import { openApp } from '../support/phone';
import { searchBetween } from '../support/planning-gestures';

const THREE_KM_EAST = { ...km(1), lng: 90.4295 };

test('a search whose pickup is 3 km from the only route finds no rides', async () => {
  await postRide(await createRider());
  await openApp(await createRider());

  await searchBetween(THREE_KM_EAST, km(8));

  await expectText('No rides on your route');
});
