import { fireEvent, screen } from '@testing-library/react-native';

import { km } from '@/dev/seed/places';
import { createAccount, createRider } from '@/dev/seed/riders';
import { anOffer, postRide } from '@/dev/seed/rides';
import { paths } from '@/domain/paths';
import { offerLink } from '@/utils/links';

import { expectText, expectTextToGo, tap, typeInto } from '../support/gestures';
import { dhakaMoment } from '../support/moments';
import { openApp } from '../support/phone';
import { fillOffer, pastePoint } from '../support/planning-gestures';
import { storedIn } from '../support/stored';

const FARE = 'Total fare (৳)';

test('a host posts a ride through a suggested via stop, at the pre-filled fare', async () => {
  await openApp(await createRider());
  await fillOffer();

  await tap('Agargaon', 'checkbox');
  const prefilled = Number(screen.getByLabelText(FARE).props.value);
  await tap('Post ride');

  await expectText('Start ride');
  const [ride] = await storedIn(paths.rides);
  expect(ride.stops.map(({ label }) => label)).toEqual(['Mirpur 10', 'Agargaon', 'Gulshan 1']);
  expect(ride).toMatchObject({ status: 'open', fareTotal: prefilled });
  expect(prefilled).toBe(Math.round(40 + (25 * ride.distanceM) / 1000));
});

test('a fare typed in Bangla digits with a taka sign is posted as its number', async () => {
  await openApp(await createRider());
  await fillOffer();

  await typeInto(FARE, '৳ ৩৫০');
  await tap('Post ride');

  await expectText('Start ride');
  expect(await storedIn(paths.rides)).toMatchObject([{ fareTotal: 350 }]);
});

test('an emptied fare is an error, and not a free ride', async () => {
  await openApp(await createRider());
  await fillOffer();

  await typeInto(FARE, '');
  await tap('Post ride');

  await expectText('Enter the fare. Type 0 for a free ride.');
  expect(await storedIn(paths.rides)).toEqual([]);
});

test('a post that the server refuses shows the reason, and keeps the form', async () => {
  const host = await createRider();
  const departAt = dhakaMoment(1, 8);
  await postRide(host, { departAt });
  await openApp(host, offerLink(anOffer({ departAt })));
  await typeInto(FARE, '350');

  await tap('Post ride');

  await expectText('You already have a ride that leaves at this time.');
  expect(screen.getByLabelText(FARE)).toHaveDisplayValue('350');
});

test('two quick taps post one ride', async () => {
  await openApp(await createRider(), offerLink(anOffer()));
  const post = await screen.findByRole('button', { name: 'Post ride' });

  fireEvent.press(post);
  fireEvent.press(post);

  await expectText('Start ride');
  expect(await storedIn(paths.rides)).toHaveLength(1);
});

test('a route that was too short stops being an error when the pickup moves', async () => {
  await openApp(await createRider(), offerLink(anOffer()));
  await pastePoint('Pickup', km(10));
  await tap('Post ride');
  await expectText('Check what is marked in red above.');

  await pastePoint('Pickup', km(0));

  await expectTextToGo('Check what is marked in red above.');
});

test('leaving a half-filled form asks first', async () => {
  await openApp(await createRider());
  await fillOffer();

  await tap('Back');

  await expectText('Discard what you entered?');
});

test('a rider with no emergency contact is led to add one', async () => {
  await openApp(await createAccount(), '/offer');
  await expectText('One step before you ride');

  await tap('Add an emergency contact');

  expect(await screen.findByRole('heading', { name: 'Emergency contacts' })).toBeOnTheScreen();
});
