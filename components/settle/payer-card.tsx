import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ride/ride-badges';
import { RiderLine } from '@/components/ride/rider-line';
import { Badge } from '@/components/ui/badge';
import { Row, SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Text } from '@/components/ui/text';
import { ANSWER_PAYMENT } from '@/domain/calls/settling';
import type { Seat } from '@/domain/ride';
import { useCall } from '@/hooks/use-call';
import { formatName, formatTaka } from '@/utils/format';

/** For the host: one joiner's share, and the answer to "I have paid". */
export function PayerCard({ seat }: { seat: Seat }): ReactNode {
  const { t } = useTranslation();
  const confirm = useCall(ANSWER_PAYMENT);
  const dispute = useCall(ANSWER_PAYMENT);
  const { rideId, riderId, transactionId } = seat;
  const name = formatName(t, seat.rider.name);

  return (
    <Card>
      <RiderLine rider={seat.rider}>
        <Text type="title">{formatTaka(t, seat.shareAmount)}</Text>
      </RiderLine>
      <Row wraps>
        <StatusBadge status={seat.paymentStatus} />
        {seat.paymentMethod === 'cash' && <Badge icon="cash" label={t('settle.cash')} />}
        {transactionId !== null && (
          <Badge icon="receipt" label={t('settle.paidOnline', { transactionId })} />
        )}
      </Row>
      <ErrorBanner error={confirm.error} />
      {seat.paymentStatus === 'paid' && (
        <SideBySide>
          <ConfirmButton
            kind="destructive"
            compact
            label={t('settle.notReceived')}
            spokenLabel={`${t('settle.notReceived')}: ${name}`}
            disabled={confirm.isPending}
            question={{
              title: t('settle.notReceivedTitle', { amount: seat.shareAmount }),
              message: t('settle.notReceivedMessage', { name }),
              confirmLabel: t('settle.notReceivedConfirm'),
              destructive: true,
            }}
            action={dispute}
            input={{ rideId, riderId, received: false }}
          />
          <Button
            compact
            label={t('settle.received')}
            spokenLabel={`${t('settle.received')}: ${name}`}
            busy={confirm.isPending}
            onPress={() => confirm.mutate({ rideId, riderId, received: true })}
          />
        </SideBySide>
      )}
    </Card>
  );
}
