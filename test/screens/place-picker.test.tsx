import { fireEvent, screen } from '@testing-library/react-native';

import { pinAt } from '@/dev/seed/places';
import { createRider } from '@/dev/seed/riders';

import { gps } from '../support/devices/location';
import { expectText, tap, typeInto } from '../support/gestures';
import { openApp, setNetwork } from '../support/phone';
import { choosePlace, searchPlace } from '../support/planning-gestures';

async function expectPickup(label) {
  const field = await screen.findByRole('button', { name: 'Pickup', value: { text: label } });
  expect(field).toBeOnTheScreen();
}

beforeEach(async () => {
  await openApp(await createRider(), '/find');
});

test('a place typed in Bangla is found with no internet and location denied', async () => {
  gps.permission = 'denied';
  await setNetwork('offline');

  await searchPlace('Pickup', 'মিরপুর ১০');
  await tap('Mirpur 10');

  await expectPickup('Mirpur 10');
});

test('the current location is named after the nearest known place', async () => {
  gps.point = pinAt('Gulshan 1');

  await tap('Pickup');
  await tap('Use my current location');

  await expectPickup('Near Gulshan 1');
});

test('with location denied, the current location says why it cannot be used', async () => {
  gps.permission = 'denied';

  await tap('Pickup');
  await tap('Use my current location');

  await expectText(/Location is off for Pothmil/);
});

test('a pin on the map takes the name that the rider gives it', async () => {
  await tap('Pickup');
  await tap('Choose on the map');

  fireEvent.press(await screen.findByTestId('map'), { lat: 23.75, lng: 90.39 });
  await typeInto('Name of this place', 'Tea stall by the gate');
  await tap('Use this place');

  await expectPickup('Tea stall by the gate');
});

test('coordinates outside Bangladesh are refused with the reason', async () => {
  await searchPlace('Pickup', '22.5726, 88.3639');

  await expectText('That place is outside Bangladesh.');
});

test('a chosen place is offered again as a recent one', async () => {
  await choosePlace('Destination', 'Shewrapara');

  await tap('Pickup');

  await expectText('Recent');
  expect(screen.getAllByText('Shewrapara')).toHaveLength(2);
});
