import { toAsciiDigits, toOneLine } from '../typed-text';

const WORD = /[a-z]+|\d+|[\u0980-\u09FF]+/g;

/** Apostrophes, joiners, the chandrabindu, and the dot that NFC splits from ড়, ঢ় and য়. */
const OFTEN_LEFT_OUT = /['’\u200C\u200D\u0981\u09BC]/g;

/** Bangla letters that sound alike, so that people write either. */
const SAME_SOUND: Record<string, string> = {
  'ী': 'ি',
  'ূ': 'ু',
  ঈ: 'ই',
  ঊ: 'উ',
  ণ: 'ন',
  ষ: 'শ',
  ৎ: 'ত্',
};

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

/** The words of a name or a query, in the one form that search compares. */
export function toSearchWords(text: string): string[] {
  const folded = toAsciiDigits(toOneLine(text))
    .toLowerCase()
    .replace(OFTEN_LEFT_OUT, '')
    .replace(/[\u0980-\u09FF]/g, (letter) => SAME_SOUND[letter] ?? letter);
  return (folded.match(WORD) ?? []).map((word) => word.replace(/^0+(?=\d)/, ''));
}

/** The words as if typed with no spaces. Numbers stay apart, as they always do. */
export function runTogether(words: string[]): string[] {
  return words
    .map((word) => (isNumber(word) ? ` ${word} ` : word))
    .join('')
    .split(' ')
    .filter(Boolean);
}
