import { toBanglaDigits } from './typed-text';

export const LOCALES = ['bn', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export function localDigits(value: string | number, locale: Locale): string {
  return locale === 'bn' ? toBanglaDigits(String(value)) : String(value);
}

/** Grouped as in Bangladesh: the last three digits, then pairs (1,25,000). */
export function formatNumber(value: number, locale: Locale): string {
  return localDigits(String(value).replace(/(\d)(?=(\d\d)*\d{3}(\.|$))/g, '$1,'), locale);
}
