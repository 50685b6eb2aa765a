import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCheckout } from '@/hooks/use-billing';
import { useReceipts } from '@/hooks/use-receipts';

/** Where money may have moved already, the button to pay goes away. */
const OUTCOMES = {
  active: { tone: 'good', icon: 'checkmark-circle', mayBuy: false },
  unconfirmed: { tone: 'waiting', icon: 'receipt', mayBuy: false },
  pending: { tone: 'waiting', icon: 'hourglass', mayBuy: false },
  cancel: { tone: 'info', icon: 'information-circle', mayBuy: true },
  failure: { tone: 'bad', icon: 'alert-circle', mayBuy: true },
  nothingToRestore: { tone: 'info', icon: 'information-circle', mayBuy: true },
} as const;

function OutcomeBanner({ outcome }: { outcome: keyof typeof OUTCOMES }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = OUTCOMES[outcome];
  const message = t(`subscription.outcomes.${outcome}`);
  useAnnouncement(message);
  return <Banner tone={tone} icon={icon} message={message} />;
}

export function CheckoutActions({ hasPrice }: { hasPrice: boolean }): ReactNode {
  const { t } = useTranslation();
  const checkout = useCheckout();
  const { waiting } = useReceipts();
  const running = checkout.isPending ? checkout.variables : null;
  const outcome = waiting.length > 0 && !running ? 'unconfirmed' : checkout.data;

  return (
    <>
      {outcome ? <OutcomeBanner outcome={outcome} /> : <ErrorBanner error={checkout.error} />}
      {(!outcome || OUTCOMES[outcome].mayBuy) && (
        <Button
          label={t('subscription.buy')}
          busy={running === 'buy'}
          disabled={!hasPrice || checkout.isPending}
          onPress={() => checkout.mutate('buy')}
        />
      )}
      <Button
        kind="link"
        label={t('subscription.restore')}
        busy={running === 'restore'}
        disabled={checkout.isPending}
        onPress={() => checkout.mutate('restore')}
      />
    </>
  );
}
