import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderMenu } from '@/components/safety/rider-menu';
import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import { ACCEPT_SEAT, DECLINE_SEAT } from '@/domain/calls/seats';
import type { Ride, Seat } from '@/domain/ride';
import { isWaiting } from '@/domain/ride-rules/seats';
import { useCall } from '@/hooks/use-call';
import { useSeats } from '@/hooks/use-ride';
import { formatName } from '@/utils/format';

import { RiderLine } from './rider-line';

function RequestCard({ ride, seat }: { ride: Ride; seat: Seat }): ReactNode {
  const { t } = useTranslation();
  const accept = useCall(ACCEPT_SEAT);
  const decline = useCall(DECLINE_SEAT);
  const input = { rideId: ride.id, riderId: seat.riderId };
  const name = formatName(t, seat.rider.name);
  const isFull = ride.status === 'full';

  return (
    <Card tone="waiting">
      <RiderLine rider={seat.rider}>
        <RiderMenu rideId={ride.id} rider={{ id: seat.riderId, name }} />
      </RiderLine>
      <Timeline stops={[seat.pickup, seat.drop]} />
      <Text>
        {isFull ? t('refusals.ride_full') : t('hosting.wouldPay', { amount: seat.shareAmount })}
      </Text>
      {!ride.fareLocked && (
        <Text type="caption" tone="waiting">
          {t('hosting.acceptLocks', { amount: ride.fareTotal })}
        </Text>
      )}
      <ErrorBanner error={accept.error} />
      <SideBySide>
        <ConfirmButton
          kind="destructive"
          compact
          label={t('hosting.decline')}
          spokenLabel={`${t('hosting.decline')}: ${name}`}
          question={{
            title: t('hosting.declineTitle', { name }),
            message: t('hosting.declineMessage'),
            confirmLabel: t('hosting.declineConfirm'),
            destructive: true,
          }}
          action={decline}
          input={input}
        />
        <Button
          compact
          label={t('hosting.accept')}
          spokenLabel={`${t('hosting.accept')}: ${name}`}
          disabled={isFull}
          busy={accept.isPending}
          onPress={() => accept.mutate(input)}
        />
      </SideBySide>
    </Card>
  );
}

/** The requests that wait for the host's answer. */
export function RequestList({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const seats = useSeats(ride.id);
  const waiting = seats.data?.filter(isWaiting);
  if (!waiting)
    return (
      <ErrorBanner
        error={seats.error}
        action={{ label: t('common.retry'), onPress: seats.retry }}
      />
    );
  if (waiting.length === 0 && ride.status === 'full') return null;

  return (
    <Section title={t('hosting.requests')}>
      {waiting.length === 0 && <Text tone="muted">{t('hosting.noRequests')}</Text>}
      {waiting.map((seat) => (
        <RequestCard key={seat.riderId} ride={ride} seat={seat} />
      ))}
    </Section>
  );
}
