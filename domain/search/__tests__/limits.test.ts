// Firestore's documented limits, which the emulator cannot be trusted to enforce.
import { LABEL_MAX_LENGTH } from '../../pin';
import { MAX_ROUTE_M } from '../../ride-offer';
import { pointAtOffset, routeStops } from '../../route';
import { MINUTE_MS } from '../../time';
import { MAX_WINDOW_MS } from '../journey';
import { listingFilter, listingOf } from '../listing';

const MAX_DOCUMENT_BYTES = 2 ** 20;
const MAX_INDEX_ENTRIES = 40_000;
const MAX_INDEX_BYTES = 8 * 2 ** 20;
const MAX_DISJUNCTIONS = 30;
const MAX_FILTERS_AND_ORDERS = 100;

/** More than an entry takes: the document's name at its longest, the field's name, its value and 32 bytes. */
const BYTES_AN_INDEX_ENTRY = 200;

// Cells are narrowest in the north, so a route from there touches the most.
const ACROSS_THE_COUNTRY = [
  { lat: 26.6, lng: 88.4 },
  { lat: 24.9, lng: 92.4 },
];

function longestListing() {
  const pins = [0, 0.25, 0.5, 0.75, 1].map((fraction) => ({
    ...pointAtOffset(ACROSS_THE_COUNTRY, fraction * MAX_ROUTE_M),
    label: 'ক'.repeat(LABEL_MAX_LENGTH),
  }));
  return listingOf({ stops: routeStops(pins), departAt: 0, joiners: [] });
}

/** A filter for each length of window, starting just before a slot's edge so as to touch the most slots. */
function everyFilter() {
  const [pickup, drop] = ACROSS_THE_COUNTRY;
  const from = Date.parse('2027-01-10T00:00Z') - 1;
  return Array.from({ length: MAX_WINDOW_MS / MINUTE_MS + 1 }, (_, minutes) =>
    listingFilter({ pickup, drop }, { from, to: from + minutes * MINUTE_MS }),
  );
}

describe("the longest route's listing", () => {
  const listing = longestListing();
  const entries = Object.keys({ ...listing, ...listing.near, ...listing.heading }).length;

  test('fits in a document, even at the greater size of its JSON', () => {
    expect(Buffer.byteLength(JSON.stringify(listing))).toBeLessThan(MAX_DOCUMENT_BYTES / 2);
  });

  test('has under half of the index entries allowed', () => {
    expect(entries).toBeLessThan(MAX_INDEX_ENTRIES / 2);
  });

  test('has index entries of under half the size allowed', () => {
    expect(entries * BYTES_AN_INDEX_ENTRY).toBeLessThan(MAX_INDEX_BYTES / 2);
  });
});

test('no window makes a query with too many disjunctions', () => {
  const disjunctions = everyFilter().map(({ slots }) => slots.length);

  expect(Math.max(...disjunctions)).toBeLessThan(MAX_DISJUNCTIONS);
});

test('no window makes a query with too many filters and orders once multiplied out', () => {
  const sizes = everyFilter().map(
    ({ field, slots, sector, cells }) => slots.length * [field, sector, ...cells, 'id'].length,
  );

  expect(Math.max(...sizes)).toBeLessThan(MAX_FILTERS_AND_ORDERS);
});
