import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/boxes';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { localDigits } from '@/domain/locale';
import { toLocalPhone } from '@/domain/phone';
import { useLocale } from '@/hooks/use-locale';
import { useUser } from '@/hooks/use-profile';

const BADGE_LOOK = {
  verified: { tone: 'good', icon: 'shield-checkmark' },
  pending: { tone: 'waiting', icon: 'hourglass' },
  rejected: { tone: 'bad', icon: 'camera' },
  suspended: { tone: 'bad', icon: 'ban' },
} as const;

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { name, phone, standing, verification, ratingAvg, ratingCount } = useUser();
  const state = standing === 'suspended' ? standing : verification;
  const average = localDigits(ratingAvg.toFixed(1), locale);

  return (
    <HeroCard>
      <Column gap="wide">
        <Row gap="wide">
          <Avatar name={name} size={52} />
          <Column gap="none" fills>
            <Text type="title">{name}</Text>
            <Text tone="muted">{localDigits(toLocalPhone(phone), locale)}</Text>
          </Column>
        </Row>
        <Row wraps>
          <Badge {...BADGE_LOOK[state]} label={t(`verification.states.${state}`)} />
          {ratingCount > 0 ? (
            <Badge
              tone="waiting"
              icon="star"
              label={t('settings.rating', { average, count: ratingCount })}
            />
          ) : (
            <Badge icon="star-outline" label={t('settings.noRating')} />
          )}
        </Row>
        <Text type="caption" tone="muted">
          {t('verification.meaning')}
        </Text>
      </Column>
    </HeroCard>
  );
}
