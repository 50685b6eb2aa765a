import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/boxes';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatTaka } from '@/utils/format';

type Props = { amount: number; caption: string; badge: ReactNode };

export function ShareHero({ amount, caption, badge }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text type="label" tone="accent">
        {t('settle.yourShare')}
      </Text>
      <Row gap="wide" wraps>
        <Text type="amount">{formatTaka(t, amount)}</Text>
        {badge}
      </Row>
      <Text tone="muted">{caption}</Text>
    </HeroCard>
  );
}
