import { isInBangladesh } from '../bangladesh';
import { metresBetween } from '../geo';
import { labelSchema } from '../pin';
import { PLACES } from '../place-list';
import { CHATTOGRAM } from '../place-list/chattogram';
import { DHAKA_BELT } from '../place-list/dhaka-belt';
import { DHAKA_NORTH } from '../place-list/dhaka-north';
import { DHAKA_SOUTH } from '../place-list/dhaka-south';
import { MAIN_JUNCTION_IDS } from '../place-list/main-junctions';
import { METRO } from '../place-list/metro';
import { TOWNS } from '../place-list/towns';

const named = (name) => PLACES.find((place) => place.name.en === name);
const ids = PLACES.map((place) => place.id);

test('no two places share an id', () => {
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

test('every place is in Bangladesh', () => {
  expect(PLACES.filter((place) => !isInBangladesh(place))).toEqual([]);
});

test('every name is a valid label as it stands', () => {
  const names = PLACES.flatMap(({ name }) => [name.en, name.bn]);
  expect(names.filter((name) => labelSchema.parse(name) !== name)).toEqual([]);
});

test('Bangla names hold no Latin letters or digits', () => {
  expect(PLACES.filter(({ name, area }) => /\w/.test(name.bn + area.bn))).toEqual([]);
});

test.each([
  ['city', 20, 'Dhaka', [...DHAKA_NORTH, ...DHAKA_SOUTH, ...METRO]],
  ['commuter belt', 45, 'Dhaka', DHAKA_BELT],
  ['city', 25, 'Chattogram', CHATTOGRAM],
])('every %s place is within %i km of %s', (_, km, town, entries) => {
  expect(entries.filter(({ place }) => metresBetween(place, named(town)) > km * 1000)).toEqual([]);
});

test('all 64 district towns are listed', () => {
  expect(TOWNS).toHaveLength(64);
});

test('every main junction is a listed place', () => {
  expect(MAIN_JUNCTION_IDS.filter((id) => !ids.includes(id))).toEqual([]);
});

test.each([
  ['Mirpur 10', 23.8074, 90.3682],
  ['Shewrapara', 23.7905, 90.3756],
  ['Agargaon', 23.7784, 90.38],
  ['Mohakhali', 23.7779, 90.3985],
  ['Gulshan 1', 23.781, 90.4165],
])('%s is at %d, %d', (name, lat, lng) => {
  expect(named(name)).toMatchObject({ lat, lng });
});
