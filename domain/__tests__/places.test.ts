import { PLACE_ENTRIES, PLACES } from '../place-list';
import { searchPlaces } from '../places';

const namesFor = (typed) => searchPlaces(typed).map((place) => place.name.en);
const firstFor = (typed) => namesFor(typed)[0];

test.each(['en', 'bn'])('every place is found first by its own name in %s', (locale) => {
  expect(PLACES.filter((place) => searchPlaces(place.name[locale])[0] !== place)).toEqual([]);
});

test('every place is found first by each of its other names', () => {
  const missed = PLACE_ENTRIES.flatMap(({ place, otherNames }) =>
    otherNames.filter((name) => searchPlaces(name)[0] !== place),
  );
  expect(missed).toEqual([]);
});

test.each(['mirpur-10', 'MIRPUR 10', 'মিরপুর ১০', 'mirpur10', 'মিরপুর-10', ' Mirpur – ১০ '])(
  '"%s" finds Mirpur 10 first',
  (typed) => {
    expect(firstFor(typed)).toBe('Mirpur 10');
  },
);

test.each(['mirpur 1', 'mirpur 01', 'মিরপুর১'])(
  '"%s" finds Mirpur 1 and no other number',
  (typed) => {
    expect(namesFor(typed)).toEqual(['Mirpur 1']);
  },
);

test('a number that no place has finds nothing', () => {
  expect(namesFor('mirpur 19')).toEqual([]);
});

test.each([
  ['farm', 'Farmgate'],
  ['মহাখা', 'Mohakhali'],
  ['gul 2', 'Gulshan 2'],
])('the beginning "%s" finds %s', (typed, name) => {
  expect(firstFor(typed)).toBe(name);
});

test.each([
  ['mohakali', 'Mohakhali'],
  ['gulsan 1', 'Gulshan 1'],
  ['danmondi 27', 'Dhanmondi 27'],
  ['framgate', 'Farmgate'],
  ['mirpor 10', 'Mirpur 10'],
  ['agargoan', 'Agargaon'],
  ['গুলসান ২', 'Gulshan 2'],
])('the typo "%s" finds %s', (typed, name) => {
  expect(firstFor(typed)).toBe(name);
});

test.each([
  ['newmarket', 'New Market'],
  ['futurepark', 'Jamuna Future Park'],
  ['farm gate', 'Farmgate'],
  ['uttarasector7', 'Uttara Sector 7'],
])('the spacing of "%s" does not hide %s', (typed, name) => {
  expect(firstFor(typed)).toBe(name);
});

test.each([
  ['যাত্রাবা\u09DCী', 'যাত্রাবা\u09A1\u09BCী', 'Jatrabari'],
  ['চাষা\u09DDা', 'চাষা\u09A2\u09BCা', 'Chashara'],
  ['ও\u09DFারী', 'ও\u09AF\u09BCারী', 'Wari'],
])('both Unicode forms of %s find the same place', (composed, decomposed, name) => {
  expect([firstFor(composed), firstFor(decomposed)]).toEqual([name, name]);
});

test('zero-width joiners change nothing', () => {
  expect(namesFor('শ\u200D্যাম\u200Cলী')).toEqual(namesFor('শ্যামলী'));
});

test('Bangla letters that sound alike stand for each other', () => {
  expect(namesFor('বনানি')).toEqual(namesFor('বনানী'));
});

test.each([
  ['Chittagong', 'Chattogram'],
  ['Comilla', 'Cumilla'],
  ['Barisal', 'Barishal'],
  ['Jessore', 'Jashore'],
  ['Bogra', 'Bogura'],
])('the old spelling %s finds %s', (typed, name) => {
  expect(firstFor(typed)).toBe(name);
});

test('an area finds the places in it', () => {
  expect(namesFor('uttara')).toContain('Azampur');
});

test('a city tells two places of one name apart', () => {
  expect([firstFor('new market dhaka'), firstFor('new market chattogram')]).toEqual([
    'New Market',
    'Chattogram New Market',
  ]);
});

test.each([
  ['farmgate overbridge', 'Farmgate'],
  ['dhanmondi road 8', 'Dhanmondi'],
  ['মিরপুর ১০ নম্বর গোলচত্বর', 'Mirpur 10'],
  ['House 12, Road 5, Gulshan 2, Dhaka', 'Gulshan 2'],
])('the longer text "%s" finds %s', (typed, name) => {
  expect(firstFor(typed)).toBe(name);
});

test.each(['', '   ', '-', '\u200D', '🚕', 'zzzzqq', 'constructor'])(
  '%j finds nothing',
  (typed) => {
    expect(searchPlaces(typed)).toEqual([]);
  },
);

test('a search gives at most 20 places', () => {
  expect(searchPlaces('m')).toHaveLength(20);
});

test('a pasted page is searched by its opening words', () => {
  expect(firstFor(`Farmgate ${'and so on '.repeat(100_000)}`)).toBe('Farmgate');
});
