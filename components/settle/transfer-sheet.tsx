import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PAY_SHARE } from '@/domain/calls/settling';
import type { Seat } from '@/domain/ride';
import type { Wallet } from '@/domain/user';
import { transactionIdSchema } from '@/domain/wallet';
import { useCall } from '@/hooks/use-call';

import { CopyRow } from './copy-row';

type Props = { seat: Seat; wallet: Wallet; onGiveUp: () => void };

/** The money moves in the wallet's own app. This sheet goes when the seat's listener sees the share paid. */
export function TransferSheet({ seat, wallet, onGiveUp }: Props): ReactNode {
  const { t } = useTranslation();
  const pay = useCall(PAY_SHARE);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ transactionId: transactionIdSchema })),
    defaultValues: { transactionId: '' },
  });
  const provider = t(`wallet.providers.${wallet.provider}`);
  const { rideId, shareAmount: amount } = seat;

  const footer = (
    <>
      <ErrorBanner error={pay.error} />
      <Button
        label={t('settle.sent')}
        busy={pay.isPending}
        onPress={handleSubmit((typed) => pay.mutate({ rideId, amount, ...typed }))}
      />
      <Button kind="link" label={t('settle.transferFailed')} onPress={onGiveUp} />
    </>
  );

  return (
    <Sheet
      title={t('settle.sendBy', { provider })}
      isDirty={formState.isDirty}
      onClose={onGiveUp}
      footer={footer}
    >
      <Text tone="muted">{t('settle.transferSteps', { provider })}</Text>
      <Card>
        <CopyRow label={t('settle.hostNumber')} digits={wallet.number} />
        <CopyRow label={t('settle.amount')} digits={String(amount)} />
      </Card>
      <TextField
        control={control}
        name="transactionId"
        icon="receipt"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('settle.transactionId')}
      />
    </Sheet>
  );
}
