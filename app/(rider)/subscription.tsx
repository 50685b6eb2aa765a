import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutActions } from '@/components/subscription/checkout-actions';
import { PlanCard } from '@/components/subscription/plan-card';
import { PlanStatus } from '@/components/subscription/plan-status';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { hasSubscription } from '@/domain/user';
import { usePlanOffer } from '@/hooks/use-billing';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';
import { formatTaka } from '@/utils/format';

export default function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const offer = usePlanOffer();

  if (hasSubscription(user, now)) {
    return (
      <PlanStatus
        headline={t('subscription.active')}
        detail={t('subscription.paidUntil', { at: user.subscribedUntil })}
        note={t('subscription.howToCancel')}
      />
    );
  }
  if (!offer) {
    return (
      <PlanStatus
        headline={t('subscription.notOnSale')}
        detail={t('subscription.notOnSaleDetail')}
        note={t('subscription.alwaysFree')}
      />
    );
  }
  return (
    <Screen
      title={t('subscription.title')}
      footer={<CheckoutActions hasPrice={offer.data !== undefined} />}
    >
      <Loaded of={offer}>
        {({ priceTaka, periodDays: days }) => (
          <>
            <PlanCard>
              <Text type="amount">{formatTaka(t, priceTaka)}</Text>
              <Text tone="accent">{t('subscription.period', { days })}</Text>
            </PlanCard>
            <Text>{t('subscription.terms', { priceTaka, days })}</Text>
            <Text tone="muted">{t('subscription.alwaysFree')}</Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
