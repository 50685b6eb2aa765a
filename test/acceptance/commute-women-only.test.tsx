import { screen } from '@testing-library/react-native';

import { km } from '@/dev/seed/places';
import { createRider } from '@/dev/seed/riders';
import { postRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';
import { findLink, resultsLink } from '@/utils/links';

import { expectText, flip, tap } from '../support/gestures';
import { openApp } from '../support/phone';
import { fillOffer } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

const JOURNEY = { pickup: km(0), drop: km(5), window: null, womenOnly: false };

async function postOneOfEach() {
  await postRide(await createRider({ name: 'Hasan' }));
  await postRide(await createRider({ name: 'Farhana', gender: 'woman' }), { womenOnly: true });
}

test('a woman posts a women-only ride, which is labelled as self-declared', async () => {
  await openApp(await createRider({ gender: 'woman' }));
  await fillOffer();

  await flip('Women only', true);
  await tap('Post ride');

  await expectText('Women only (self-declared)');
  expect(await storedIn(paths.rides)).toMatchObject([{ womenOnly: true }]);
});

test('the search filter leaves out rides that are open to everyone', async () => {
  await postOneOfEach();
  await openApp(await createRider({ gender: 'woman' }), findLink(JOURNEY));

  await flip('Women only', true);
  await tap('Search');

  await expectText('Farhana');
  expect(screen.queryByText('Hasan')).toBeNull();
});

test('a man does not find a women-only ride', async () => {
  await postOneOfEach();

  await openApp(await createRider({ gender: 'man' }), resultsLink(JOURNEY));

  await expectText('Hasan');
  expect(screen.queryByText('Farhana')).toBeNull();
});

test('someone who has not said is led to declare a gender, and has no switch', async () => {
  await openApp(await createRider(), '/find');

  await expectText('Tell us your gender to use women-only rides.');
  expect(screen.queryByRole('switch')).toBeNull();
});
