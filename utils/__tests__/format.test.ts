import { formatDistance, formatMoment, formatTaka } from '../format';

const HALF_PAST_EIGHT_IN_DHAKA = Date.parse('2027-01-10T02:30Z');
const DAY_MS = 86_400_000;

/** The app's translator as a phone loads it: Hermes has none of Node's plural rules or Bangla numbering. */
function wordsOnHermes(locale) {
  const { NumberFormat } = Intl;
  globalThis.Intl = {
    NumberFormat: function (_, options) {
      return new NumberFormat('en', options);
    },
    getCanonicalLocales: Intl.getCanonicalLocales,
  };
  jest.resetModules();
  return jest.requireActual('../translator').translator.getFixedT(locale);
}

const bn = wordsOnHermes('bn');
const en = wordsOnHermes('en');

test('seats are counted in Bangla without Intl.PluralRules', () => {
  expect(bn('units.seats', { count: 2 })).toBe('২টি আসন');
});

test('English tells one seat from two without Intl.PluralRules', () => {
  expect([1, 2].map((count) => en('units.seats', { count }))).toEqual(['1 seat', '2 seats']);
});

test('a time in Bangla has the part of the day and Bangla digits', () => {
  expect(bn('units.clock', { at: HALF_PAST_EIGHT_IN_DHAKA })).toBe('সকাল ৮:৩০');
});

test('taka are grouped, in the reader’s digits', () => {
  expect([formatTaka(en, 1250), formatTaka(bn, 1250)]).toEqual(['৳1,250', '১,২৫০ টাকা']);
});

test.each([
  [344, '340 m'],
  [996, '1 km'],
  [3290, '3.3 km'],
])('%i metres read as %s', (distanceM, text) => {
  expect(formatDistance(en, distanceM)).toBe(text);
});

test.each([
  [-1, 'Yesterday, 8:30 AM'],
  [0, 'Today, 8:30 AM'],
  [1, 'Tomorrow, 8:30 AM'],
  [2, 'Tue 12 Jan, 8:30 AM'],
])('a moment %i days away reads as %s, by Dhaka’s calendar', (days, text) => {
  const justAfterMidnightInDhaka = Date.parse('2027-01-09T18:05Z');

  const at = HALF_PAST_EIGHT_IN_DHAKA + days * DAY_MS;

  expect(formatMoment(en, at, justAfterMidnightInDhaka)).toBe(text);
});
