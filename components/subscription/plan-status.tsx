import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

import { PlanCard } from './plan-card';

type Props = { headline: string; detail: string; note: string };

/** The plan when there is nothing to buy: it is held already, or not on sale. */
export function PlanStatus({ headline, detail, note }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(headline);

  return (
    <Screen title={t('subscription.title')}>
      <PlanCard>
        <Text type="title" role="heading" aria-live="polite">
          {headline}
        </Text>
        <Text tone="accent">{detail}</Text>
      </PlanCard>
      <Text tone="muted">{note}</Text>
    </Screen>
  );
}
