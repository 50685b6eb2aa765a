import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/sign-in/language-choice';
import { Sheet } from '@/components/ui/sheet';
import { type Locale, LOCALES } from '@/domain/locale';
import { useChooseLocale, useLocale } from '@/hooks/use-locale';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const current = useLocale();
  const chooseLocale = useChooseLocale();

  const choose = (locale: Locale): void => {
    chooseLocale(locale);
    onClose();
  };

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      {LOCALES.map((locale) => (
        <LanguageChoice
          key={locale}
          locale={locale}
          isChosen={locale === current}
          onPress={() => choose(locale)}
        />
      ))}
    </Sheet>
  );
}
