import { matchRoute } from '../route-match';

const MIRPUR_10 = { lat: 23.8074, lng: 90.3682 };
const SHEWRAPARA = { lat: 23.7905, lng: 90.3756 };
const AGARGAON = { lat: 23.7784, lng: 90.38 };
const MOHAKHALI = { lat: 23.7779, lng: 90.3985 };
const GULSHAN_1 = { lat: 23.781, lng: 90.4165 };

const DIRECT = [MIRPUR_10, GULSHAN_1];
const VIA_AGARGAON = [MIRPUR_10, AGARGAON, GULSHAN_1];

const SOUTH_END = { lat: 23.7, lng: 90.4 };
const NORTH_END = { lat: 23.79, lng: 90.4 };
const NORTHWARD = [SOUTH_END, NORTH_END];

test('a journey whose ends are both 1.23 km off the line does not match', () => {
  expect(matchRoute(DIRECT, SHEWRAPARA, MOHAKHALI)).toBeNull();
});

test('a via stop brings the same journey aboard from 2.02 to 5.31 km', () => {
  const match = matchRoute(VIA_AGARGAON, SHEWRAPARA, MOHAKHALI);

  expect(match.pickupOffsetM / 1000).toBeCloseTo(2.02, 2);
  expect(match.dropOffsetM / 1000).toBeCloseTo(5.31, 2);
});

test('a journey the wrong way along the route does not match', () => {
  expect(matchRoute(VIA_AGARGAON, MOHAKHALI, SHEWRAPARA)).toBeNull();
});

test('a pickup 987 m from the route matches, with that walk', () => {
  expect(matchRoute(NORTHWARD, { lat: 23.72, lng: 90.4097 }, NORTH_END).walkM).toBe(987);
});

test('a pickup 1,018 m from the route does not match', () => {
  expect(matchRoute(NORTHWARD, { lat: 23.72, lng: 90.41 }, NORTH_END)).toBeNull();
});

test('a drop 1,018 m from the route does not match', () => {
  expect(matchRoute(NORTHWARD, SOUTH_END, { lat: 23.72, lng: 90.41 })).toBeNull();
});

test('a journey straight across the route does not match', () => {
  const [west, east] = [90.395, 90.405].map((lng) => ({ lat: 23.72, lng }));

  expect(matchRoute(NORTHWARD, west, east)).toBeNull();
});

test("a pickup just short of the route's start boards at the start", () => {
  expect(matchRoute(NORTHWARD, { lat: 23.695, lng: 90.4 }, NORTH_END).pickupOffsetM).toBe(0);
});

test('a ride that goes exactly her way overlaps fully', () => {
  expect(matchRoute(DIRECT, MIRPUR_10, GULSHAN_1).overlap).toBeCloseTo(1, 2);
});

test('a detour lowers the overlap', () => {
  expect(matchRoute(VIA_AGARGAON, MIRPUR_10, GULSHAN_1).overlap).toBeCloseTo(0.8, 2);
});

test('a stop given twice changes nothing', () => {
  const repeated = [MIRPUR_10, AGARGAON, AGARGAON, GULSHAN_1];

  expect(matchRoute(repeated, SHEWRAPARA, MOHAKHALI)).toEqual(
    matchRoute(VIA_AGARGAON, SHEWRAPARA, MOHAKHALI),
  );
});
