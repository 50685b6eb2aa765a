import { useTranslation } from 'react-i18next';

import type { Locale } from '@/domain/locale';
import { useSession } from '@/stores/session';

export function useLocale(): Locale {
  return useSession((session) => session.locale);
}

/** Takes effect at once, offline too. The profile follows, for the SMS that the server writes. */
export function useChooseLocale(): (locale: Locale) => void {
  const { i18n } = useTranslation();
  return (locale) => {
    useSession.setState({ locale });
    void i18n.changeLanguage(locale);
  };
}
