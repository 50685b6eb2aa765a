import type { i18n } from 'i18next';

import { WORDS } from '@/constants/translations';
import * as bn from '@/constants/translations/console/bn';
import * as en from '@/constants/translations/console/en';
import { LOCALES } from '@/domain/locale';
import { createTranslator } from '@/domain/translator';

const LOCALE_KEY = 'pothmil.console.locale';

/** The app's words, and the console's own under `console:`. The browser remembers the language. */
export function createConsoleTranslator(): i18n {
  const translator = createTranslator(WORDS);
  translator.addResourceBundle('en', 'console', en);
  translator.addResourceBundle('bn', 'console', bn);

  translator.on('languageChanged', (locale) => {
    document.documentElement.lang = locale;
    localStorage.setItem(LOCALE_KEY, locale);
  });
  const remembered = LOCALES.find((locale) => locale === localStorage.getItem(LOCALE_KEY));
  if (remembered) void translator.changeLanguage(remembered);
  return translator;
}
