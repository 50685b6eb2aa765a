import { createInstance, type FormatterModule, type i18n, type ResourceKey } from 'i18next';

import { formatClock, formatDate } from './dhaka-time';
import { formatNumber, type Locale } from './locale';

/** `{{at, clock}}` and `{{at, date}}` show a moment in Dhaka. Any other number gets the reader's digits. Text is left alone. */
function formatValue(value: unknown, style: string | undefined, language?: string): string {
  const locale = language as Locale;
  if (typeof value !== 'number') return String(value);
  if (style === 'clock') return formatClock(value, locale);
  if (style === 'date') return formatDate(value, locale);
  return formatNumber(value, locale);
}

// Replaces i18next's own formatter, which needs parts of Intl that Hermes lacks.
const formatter: FormatterModule = {
  type: 'formatter',
  format: formatValue,
  init() {},
  add() {},
  addCached() {},
};

/** The app, the server and the console each make one from their own words. Its output is plain text, never markup. */
export function createTranslator(words: Record<Locale, ResourceKey>): i18n {
  const translator = createInstance().use(formatter);
  void translator.init({
    lng: 'bn',
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: words.en }, bn: { translation: words.bn } },
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return translator;
}
