import { Platform } from 'react-native';

import { dial } from './devices/time-picker';
import { tap, typeInto } from './gestures';

export async function searchPlace(field, typed) {
  await tap(field);
  await typeInto('Search for a place', typed);
}

/** Picks the first place in the list that has this name. */
export async function choosePlace(field, name) {
  await searchPlace(field, name);
  await tap(name);
}

export async function pastePoint(field, { lat, lng }) {
  await searchPlace(field, `${lat}, ${lng}`);
  await tap('Use these coordinates');
}

export async function pickMoment(field, at) {
  dial.at = at;
  await tap(field);
  if (Platform.OS === 'ios') await tap('Done');
}

/** From Home to an Offer form that is ready to post. */
export async function fillOffer() {
  await tap('Offer a ride');
  await choosePlace('Pickup', 'Mirpur 10');
  await choosePlace('Destination', 'Gulshan 1');
}

/** From Home to the results of a search for now. */
export async function searchBetween(pickup, drop) {
  await tap('Find a ride');
  await pastePoint('Pickup', pickup);
  await pastePoint('Destination', drop);
  await tap('Search');
}
