/** ASCII, Bangla, Devanagari, Arabic, Persian and full-width digits. */
const DIGIT = '[0-9০-৯०-९\\u0660-\\u0669\\u06F0-\\u06F9０-９]';
/** What people, keyboards and pasted text put between a number's digits. */
const SEPARATOR = '[ ()._/\\u00A0\\u00AD\\u200B-\\u2015\\u202A-\\u202F\\u2212-]';

/** In order, as a later pattern would break up what an earlier one matches whole. */
const PERSONAL: [pattern: RegExp, replacement: string][] = [
  [/(https:\/\/[^\s/]+)\/[^\s"')]+/g, '$1/[path]'],
  [/[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g, '[address]'],
  // A long function name has neither a digit nor two capitals together. A random token has.
  [/(?<![\w-])(?=[\w-]*(\d|[A-Z]{2}))[\w-]{20,}/g, '[token]'],
  [new RegExp(`(?<!${DIGIT}|\\.)${DIGIT}{2}\\.${DIGIT}{2,}(?!\\.?${DIGIT})`, 'g'), '[coordinate]'],
  [new RegExp(`\\+?${DIGIT}(${SEPARATOR}{0,3}${DIGIT}){8,}`, 'g'), '[number]'],
  // Sign-in codes and transaction ids, but not the `:line:column` that a stack is read by.
  [new RegExp(`(?<!:\\d+:\\d*)${DIGIT}{6,}`, 'g'), '[number]'],
  [/\b(?=\w*\d)(?=\w*[A-Z])[A-Z\d]{8,}\b/g, '[token]'],
  // No library writes its errors in Bangla, so these words are someone's name, place or message.
  [/[\u0980-\u09FF]+([ \u200C\u200D]+[\u0980-\u09FF]+)*/g, '[text]'],
];

function withoutName(text: string, name: string): string {
  // Splitting on ASCII punctuation also leaves nothing that a pattern would have to escape.
  const words = name.split(/[^A-Za-z\u00C0-\uFFFF]+/).filter((word) => word.length > 1);
  if (words.length === 0) return text;
  return text.replace(new RegExp(`(?<![a-z])(${words.join('|')})(?![a-z])`, 'gi'), '[name]');
}

/** An error's message or stack, without anything that could say who or where a rider is. */
export function scrub(text: string, userName: string): string {
  const withoutPatterns = PERSONAL.reduce(
    (rest, [pattern, replacement]) => rest.replace(pattern, replacement),
    text,
  );
  return withoutName(withoutPatterns, userName);
}
