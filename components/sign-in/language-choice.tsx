import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { LANGUAGE_NAME } from '@/constants/translations';
import type { Locale } from '@/domain/locale';

type Props = {
  locale: Locale;
  /** Left out on Welcome, where nothing is chosen yet. */
  isChosen?: boolean;
  onPress: () => void;
};

export function LanguageChoice({ locale, isChosen, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={LANGUAGE_NAME[locale]}
      aria-selected={isChosen}
      accessibilityLanguage={locale}
      onPress={onPress}
    >
      <Card tone={isChosen === false ? undefined : 'accent'}>
        <Row>
          <Column gap="none" fills>
            <Text type="title" tone="accent" locale={locale}>
              {LANGUAGE_NAME[locale]}
            </Text>
            <Text tone="muted" locale={locale}>
              {t('welcome.carryOn', { lng: locale })}
            </Text>
          </Column>
          <Icon name={isChosen ? 'checkmark-circle' : 'arrow-forward'} tone="accent" size={24} />
        </Row>
      </Card>
    </Tappable>
  );
}
