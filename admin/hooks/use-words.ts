import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@/domain/locale';

const NAMESPACES = ['translation', 'console'] as const;

type Words = {
  t: TFunction<typeof NAMESPACES>;
  locale: Locale;
  setLocale: (locale: Locale) => void;
};

export function useWords(): Words {
  const { t, i18n } = useTranslation(NAMESPACES);
  return {
    t,
    locale: i18n.language as Locale,
    setLocale: (locale) => void i18n.changeLanguage(locale),
  };
}
