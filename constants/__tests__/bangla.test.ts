import { NAME_MAX_LENGTH } from '@/domain/name';
import { translator } from '@/utils/translator';

import { WORDS } from '../translations';
import * as bnConsole from '../translations/console/bn';
import * as enConsole from '../translations/console/en';

const PLACEHOLDER = /{{.+?}}/g;
const ONE_BANGLA_SMS = 70;

/** Every string in nested words, as `[key, text]`. */
function stringsIn(words, path = []) {
  if (typeof words === 'string') return [[path.join('.'), words]];
  return Object.entries(words).flatMap(([name, inner]) => stringsIn(inner, [...path, name]));
}

const placeholdersByKey = (strings) =>
  Object.fromEntries(strings.map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]));

const bangla = stringsIn({ app: WORDS.bn, console: bnConsole });
const english = stringsIn({ app: WORDS.en, console: enConsole });

test('each Bangla string has the placeholders of its English twin', () => {
  expect(placeholdersByKey(bangla)).toEqual(placeholdersByKey(english));
});

test('the only ASCII digits in Bangla are the 999 to dial from an SOS text', () => {
  const found = bangla.flatMap(([key, text]) =>
    (text.replace(PLACEHOLDER, '').match(/\d+/g) ?? []).map((digits) => [key, digits]),
  );

  expect(found).toEqual([['app.safetySms.sos', '999']]);
});

test.each([
  ['notices.cancelledSms', { at: Date.parse('2027-09-30T18:45+06:00') }],
  ['safetySms.safe', { name: 'ক'.repeat(NAME_MAX_LENGTH) }],
])('%s fits one Bangla SMS at its longest', (key, longest) => {
  const text = translator.getFixedT('bn')(key, longest);

  expect(text.length).toBeLessThanOrEqual(ONE_BANGLA_SMS);
});
