import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ride/ride-badges';
import { RiderLine } from '@/components/ride/rider-line';
import { Badge } from '@/components/ui/badge';
import { Row, SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Text } from '@/components/ui/text';
import { ANSWER_PAYMENT } from '@/domain/calls/settling';
import type { Seat } from '@/domain/ride';
import { useCall } from '@/hooks/use-call';
import { formatName, formatTaka } from '@/utils/format';

/** For the host: one joiner's share, and the answer to "I have paid". */
export function PayerCard({ seat }: { seat: Seat }): ReactNode {
  const { t } = useTranslation();
  const answer = useCall(ANSWER_PAYMENT);
  const { rideId, riderId, transactionId } = seat;

  const answerButton = (label: string, received: boolean): ReactNode => (
    <Button
      kind={received ? 'primary' : 'destructive'}
      compact
      label={label}
      spokenLabel={`${label}: ${formatName(t, seat.rider.name)}`}
      disabled={answer.isPending}
      busy={answer.isPending && answer.variables.received === received}
      onPress={() => answer.mutate({ rideId, riderId, received })}
    />
  );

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
      <ErrorBanner error={answer.error} />
      {seat.paymentStatus === 'paid' && (
        <SideBySide>
          {answerButton(t('settle.notReceived'), false)}
          {answerButton(t('settle.received'), true)}
        </SideBySide>
      )}
    </Card>
  );
}
