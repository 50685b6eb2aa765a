import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { PAY_SHARE } from '@/domain/calls/settling';
import type { Seat } from '@/domain/ride';
import { useCall } from '@/hooks/use-call';

import { TransferSheet } from './transfer-sheet';

type Step = 'choosing' | 'cash' | 'transfer' | 'transfer_failed';

export function PaymentMethods({ seat }: { seat: Seat }): ReactNode {
  const { t } = useTranslation();
  const payCash = useCall(PAY_SHARE);
  const [step, setStep] = useState<Step>('choosing');
  const { rideId, shareAmount: amount, hostWallet } = seat;

  return (
    <Section title={t('settle.howToPay')}>
      {step === 'transfer_failed' && (
        <Banner
          tone="waiting"
          icon="alert-circle"
          message={t('settle.stillUnpaid')}
          action={{ label: t('common.retry'), onPress: () => setStep('transfer') }}
        />
      )}
      <ListRow
        icon="cash"
        tone="good"
        title={t('settle.payCash')}
        detail={t('settle.payCashHint')}
        onPress={() => setStep('cash')}
      />
      {hostWallet ? (
        <ListRow
          icon="phone-portrait"
          tone="info"
          title={t('settle.payOnline')}
          detail={t(`wallet.providers.${hostWallet.provider}`)}
          onPress={() => setStep('transfer')}
        />
      ) : (
        <Text tone="muted">{t('refusals.cash_only')}</Text>
      )}

      {step === 'cash' && (
        <ConfirmSheet
          title={t('settle.cashTitle', { amount })}
          message={t('settle.cashMessage')}
          confirmLabel={t('settle.cashConfirm')}
          progress={payCash}
          onConfirm={() => payCash.mutate({ rideId, amount, transactionId: null })}
          onClose={() => setStep('choosing')}
        />
      )}
      {step === 'transfer' && hostWallet && (
        <TransferSheet
          seat={seat}
          wallet={hostWallet}
          onGiveUp={() => setStep('transfer_failed')}
        />
      )}
    </Section>
  );
}
