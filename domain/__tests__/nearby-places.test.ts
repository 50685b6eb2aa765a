import { metresBetween } from '../geo';
import { nearestPlace, placePin, suggestVias } from '../nearby-places';
import { PLACES } from '../place-list';
import { positionOnRoute } from '../route';

const named = (name) => PLACES.find((place) => place.name.en === name);
const viasFor = (...stops) => suggestVias(stops.map(named));
const viaNamesFor = (...stops) => viasFor(...stops).map((place) => place.name.en);

test('the nearest place comes with its distance', () => {
  expect(nearestPlace({ lat: 23.782, lng: 90.4165 })).toEqual({
    place: named('Gulshan 1'),
    awayM: expect.closeTo(111, 0),
  });
});

test("a place's pin is labelled in the reader's language", () => {
  expect(placePin(named('Mirpur 10'), 'bn')).toEqual({
    lat: 23.8074,
    lng: 90.3682,
    label: 'মিরপুর ১০',
  });
});

test('a junction that bends the line onto the real road is offered', () => {
  expect(viaNamesFor('Mirpur 10', 'Gulshan 1')).toContain('Agargaon');
});

test('the way home is offered the same places in reverse', () => {
  expect(viaNamesFor('Gulshan 1', 'Mirpur 10')).toEqual(
    viaNamesFor('Mirpur 10', 'Gulshan 1').reverse(),
  );
});

test('a place far out of the way is not offered', () => {
  expect(viaNamesFor('Mirpur 10', 'Gulshan 1')).not.toContain('Shahbagh');
});

test('a place beyond the end is not offered', () => {
  expect(viaNamesFor('Mirpur 10', 'Karwan Bazar')).not.toContain('Shahbagh');
});

test('a place off to the side of the end is not offered', () => {
  expect(viaNamesFor('Savar', 'Farmgate')).not.toContain('Banani');
});

test('choosing one via leaves the next on offer', () => {
  expect(viaNamesFor('Mirpur 10', 'Agargaon', 'Gulshan 1')).toContain('Mohakhali');
});

test('nothing beside a chosen via is offered', () => {
  const vias = viasFor('Mirpur 10', 'Agargaon', 'Gulshan 1');
  expect(vias.filter((via) => metresBetween(via, named('Agargaon')) < 600)).toEqual([]);
});

test('a ride across the city is offered six places', () => {
  expect(viasFor('Uttara House Building', 'Motijheel')).toHaveLength(6);
});

test('the places on offer are spread out', () => {
  const vias = viasFor('Uttara House Building', 'Motijheel');
  const gapsM = vias.flatMap((via, i) =>
    vias.slice(i + 1).map((other) => metresBetween(via, other)),
  );
  expect(Math.min(...gapsM)).toBeGreaterThan(1500);
});

test('the places come in travel order', () => {
  const route = [named('Mirpur 12'), named('Motijheel')];
  const offsetsM = suggestVias(route).map((via) => positionOnRoute(route, via).offsetM);
  expect(offsetsM).toEqual([...offsetsM].sort((a, b) => a - b));
});

test('a ride between cities is offered the towns on the way', () => {
  expect(viaNamesFor('Dhaka', 'Chattogram')).toEqual(expect.arrayContaining(['Cumilla', 'Feni']));
});

test('a ride between cities is offered nothing but towns', () => {
  expect(viasFor('Mirpur 10', 'Sylhet').filter((via) => via.kind !== 'town')).toEqual([]);
});

test('a route with only a start is offered nothing', () => {
  expect(viasFor('Farmgate')).toEqual([]);
});

test('a route that ends where it starts is offered nothing', () => {
  expect(viasFor('Farmgate', 'Farmgate')).toEqual([]);
});
