import { LABEL_MAX_LENGTH, pinSchema, pointSchema } from '../pin';
import { parseOrRefuse } from '../refusal';

const GULSHAN_1 = { lat: 23.781, lng: 90.4165, label: 'Gulshan 1' };
const KOLKATA = { lat: 22.573, lng: 88.364 };

const parsePin = (changes) => parseOrRefuse(pinSchema, { ...GULSHAN_1, ...changes });

test('a pin keeps only its point and label', () => {
  expect(parsePin({ offsetM: 5 })).toEqual(GULSHAN_1);
});

test('a point abroad is refused', () => {
  expect(() => parseOrRefuse(pointSchema, KOLKATA)).toThrow('outside_bangladesh');
});

test('a pin abroad is refused', () => {
  expect(() => parsePin(KOLKATA)).toThrow('outside_bangladesh');
});

test.each([NaN, Infinity, '23.781', null])('a latitude of %p is a bad request', (lat) => {
  expect(() => parsePin({ lat })).toThrow('bad_request');
});

test('a label becomes one trimmed line', () => {
  expect(parsePin({ label: ' North\n gate ' }).label).toBe('North gate');
});

test.each(['', ' \n', '\u200B'])('the blank label %j is refused', (label) => {
  expect(() => parsePin({ label })).toThrow('label_missing');
});

test('a label is measured after cleaning', () => {
  const longest = 'ক'.repeat(LABEL_MAX_LENGTH);
  expect(parsePin({ label: `  ${longest}  ` }).label).toBe(longest);
});

test('a label over the limit is refused', () => {
  expect(() => parsePin({ label: 'ক'.repeat(LABEL_MAX_LENGTH + 1) })).toThrow('label_too_long');
});
