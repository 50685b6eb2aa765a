import { screen } from '@testing-library/react-native';

import { pinAt } from '@/dev/seed/places';
import { createRider, savePlace } from '@/dev/seed/riders';
import { paths } from '@/domain/paths';

import { expectStored, expectText, expectTextToGo, tap, typeInto } from '../support/gestures';
import { openApp, restartApp } from '../support/phone';
import { choosePlace } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

test('a rider saves a place under her own name, from Settings', async () => {
  const rider = await createRider();
  await openApp(rider, '/settings');
  await tap('Saved places');

  await tap('Add another place');
  await choosePlace('Place', 'Shewrapara');
  await typeInto('Your name for it', 'Gym');
  await tap('Save');

  await expectStored(
    () => storedIn(paths.savedPlaces(rider.id)),
    [{ name: 'Gym', label: 'Shewrapara' }],
  );
  await expectText('Gym');
});

test('a saved place can be removed', async () => {
  const rider = await createRider();
  await savePlace(rider, 'work', pinAt('Gulshan 1'));
  await openApp(rider, '/saved-places');

  await tap('Gulshan 1');
  await tap('Remove');

  await expectTextToGo('Gulshan 1');
  expect(await storedIn(paths.savedPlaces(rider.id))).toEqual([]);
});

test('saved places are in the picker after a restart with no internet', async () => {
  const rider = await createRider();
  await savePlace(rider, 'work', pinAt('Gulshan 1'));
  await openApp(rider, '/saved-places');
  await expectText('Gulshan 1');
  await restartApp('offline');

  await tap('Offer a ride');
  await tap('Destination');
  await tap('Work');

  expect(screen.getByRole('button', { name: 'Destination' })).toHaveTextContent(/Gulshan 1/);
});
