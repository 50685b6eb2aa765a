import { WORDS } from '@/constants/translations';
import type { Locale } from '@/domain/locale';
import { createTranslator } from '@/domain/translator';
import type { TFunction } from 'i18next';

const translator = createTranslator(WORDS);

export function wordsIn(locale: Locale): TFunction {
  return translator.getFixedT(locale);
}
