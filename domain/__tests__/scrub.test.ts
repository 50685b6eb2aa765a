import { scrub } from '../scrub';

const NAME = 'Nusrat Jahan';

test.each([
  '+8801812345678',
  '01812-345678',
  '+88 01812345678',
  '(018) 1234 5678',
  '018.1234.5678',
  '01812.345678',
  '0 1 8 1 2 3 4 5 6 7 8',
  '01812 – 345678',
  '01812\u200B345678',
  '০১৮১২৩৪৫৬৭৮',
  '০১৮12-345৬৭৮',
  '٠١٨١٢٣٤٥٦٧٨',
  '+44 7911 123456',
])('no digit of the phone number %s is left', (phone) => {
  expect(scrub(`No rider has ${phone} here`, NAME)).toMatch(/^No rider has \P{Nd}+ here$/u);
});

test.each([
  ['a phone number in a query', 'to=%2B8801812345678', 'to=%2B[number]'],
  ['a position', 'at 23.78102,90.41651', 'at [coordinate],[coordinate]'],
  ['a position in JSON', '{"lat":23.78,"lng":90.4165}', '{"lat":[coordinate],"lng":[coordinate]}'],
  ['a position in Bangla', '২৩.৭৮১০২ ৯০.৪১৬৫১', '[coordinate] [coordinate]'],
  ['a trip link', 'GET https://example.test/trip?t=abc', 'GET https://example.test/[path]'],
  ['a trip token', 'token Zk3_Qm9vLXhYc2VjcmV0dA', 'token [token]'],
  ['a sign-in code', 'code 012345 is wrong', 'code [number] is wrong'],
  ['a transaction id', 'id 9A7B6C5D4E is used', 'id [token] is used'],
  ['a gateway address', 'to 8801812345678@sms.example.test', 'to [address]'],
  ['the user’s name, in any case', 'NUSRAT, or Ms jahan', '[name], or Ms [name]'],
  ['anything in Bangla', 'Bad label "রুমির বাসা"', 'Bad label "[text]"'],
])('%s is removed', (_, text, scrubbed) => {
  expect(scrub(text, NAME)).toBe(scrubbed);
});

test('a name with punctuation in it is matched as plain words', () => {
  expect(scrub('Hello Rumi', 'Md. (Rumi*')).toBe('Hello [name]');
});

test('a short name is not cut out of longer words', () => {
  expect(scrub('Invalid value', 'Ali')).toBe('Invalid value');
});

test.each([
  "TypeError: Cannot read property 'fareTotal' of undefined",
  'at commitHookEffectListMount (address at index.android.bundle:1:2345678)',
  'at anonymous (address at main.jsbundle:1:12345678)',
])('what a developer needs is kept: %s', (line) => {
  expect(scrub(line, NAME)).toBe(line);
});
