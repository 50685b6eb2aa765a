const BANGLA_ZERO = '০'.charCodeAt(0);

/** Direction marks, zero-width spaces and soft hyphens come along with pasted text. Bangla's joiners (U+200C, U+200D) stay. */
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SPACES_AND_CONTROLS = /[\s\u0000-\u001F\u007F-\u009F]+/g;

export function toAsciiDigits(text: string): string {
  return text.replace(/[০-৯]/g, (digit) => String(digit.charCodeAt(0) - BANGLA_ZERO));
}

export function toBanglaDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(BANGLA_ZERO + Number(digit)));
}

/** Text as one trimmed line, in one Unicode form, whichever keyboard typed it. */
export function toOneLine(typed: string): string {
  return typed.normalize('NFC').replace(INVISIBLE, '').replace(SPACES_AND_CONTROLS, ' ').trim();
}

/** A code or account number without what people add for legibility: ASCII digits, capitals, no spaces or dashes. */
export function toCode(typed: string): string {
  return toAsciiDigits(toOneLine(typed))
    .replace(/[ ()\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}
