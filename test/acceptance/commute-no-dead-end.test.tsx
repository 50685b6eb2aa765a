import { act, waitFor } from '@testing-library/react-native';

import { km } from '@/dev/seed/places';
import { createRider } from '@/dev/seed/riders';
import { postRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';

import { expectStored, expectText, tap } from '../support/gestures';
import { openApp, phone } from '../support/phone';
import { searchBetween } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

const near = ({ lat }) => ({ lat: expect.closeTo(lat, 4) });

async function searchInVain() {
  await openApp(await createRider());
  await searchBetween(km(1), km(6));
}

test('an empty search offers its route as a ride, filled in', async () => {
  await searchInVain();

  await tap('Offer this route');
  await tap('Post ride');

  await expectStored(() => storedIn(paths.rides), [{ stops: [near(km(1)), near(km(6))] }]);
});

test('an alert gives one notice when a ride appears, which opens it ready to ask for the seat', async () => {
  await searchInVain();
  await tap('Tell me when one appears');
  await expectText('See my alerts');
  const { push } = phone.parts;

  const rideId = await postRide(await createRider());

  await waitFor(() =>
    expect(push.shown).toMatchObject([{ title: 'A ride has appeared on your route' }]),
  );
  act(() => push.fire(push.shown[0]));
  await tap('Request to join');
  await expectStored(
    () => storedIn(paths.seats(rideId)),
    [{ pickup: near(km(1)), drop: near(km(6)) }],
  );
});

test('an alert is listed, and can be removed', async () => {
  await searchInVain();
  await tap('Tell me when one appears');
  await tap('See my alerts');

  await tap('Remove alert');

  await expectText('No alerts');
  expect(await storedIn(paths.alerts)).toEqual([]);
});
