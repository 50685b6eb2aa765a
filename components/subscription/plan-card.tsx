import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { HeroCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { DAYS_AHEAD, SUBSCRIBER_DAYS_AHEAD } from '@/domain/schedule';

type BenefitProps = { icon: IconName; title: string; detail: string };

function Benefit({ icon, title, detail }: BenefitProps): ReactNode {
  return (
    <Row gap="wide" accessible>
      <IconTile icon={icon} />
      <Column gap="none" fills>
        <Text type="strong">{title}</Text>
        <Text type="caption" tone="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** What the plan gives, under a headline: its price, or how it stands. */
export function PlanCard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="gutter">
        <Column gap="none">{children}</Column>
        <Benefit
          icon="calendar"
          title={t('subscription.daysAhead', { days: SUBSCRIBER_DAYS_AHEAD })}
          detail={t('subscription.daysAheadDetail', { days: DAYS_AHEAD })}
        />
        <Benefit
          icon="eye-off"
          title={t('subscription.noAds')}
          detail={t('subscription.noAdsDetail')}
        />
      </Column>
    </HeroCard>
  );
}
