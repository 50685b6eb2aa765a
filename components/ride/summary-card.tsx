import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnreadChatBadge } from '@/components/chat/chat-button';
import { Badge } from '@/components/ui/badge';
import { Column, Row, SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import { wasRidden } from '@/domain/commute';
import type { RideSummary } from '@/domain/ride';
import type { Instant } from '@/domain/time';
import { formatMoment, formatTaka } from '@/utils/format';
import { returnTripLink, rideAgainLink } from '@/utils/links';

import { StatusBadge } from './ride-badges';
import { VEHICLE_ICON } from './vehicle-icon';

type Props = { ride: RideSummary; now: Instant };

function SummaryBadges({ ride }: Pick<Props, 'ride'>): ReactNode {
  const { t } = useTranslation();
  const ownStatus = ride.paymentStatus ?? ride.seatStatus ?? ride.rideStatus;
  const hasChat = ride.phase !== 'past' && ride.seatsTaken > 0 && ride.seatStatus !== 'requested';

  return (
    <Row wraps>
      <Badge icon={VEHICLE_ICON[ride.vehicleType]} label={t(`ride.${ride.role}`)} />
      <StatusBadge status={ride.rideStatus === 'cancelled' ? 'cancelled' : ownStatus} />
      {ride.requestsWaiting > 0 && (
        <Badge tone="waiting" label={t('home.requests', { count: ride.requestsWaiting })} />
      )}
      {ride.owed > 0 && (
        <Badge tone="waiting" label={t('settle.toCollect', { amount: ride.owed })} />
      )}
      {hasChat && <UnreadChatBadge rideId={ride.rideId} />}
    </Row>
  );
}

/** One of the user's own rides, on Home or in History. A past one can be ridden again. */
export function SummaryCard({ ride, now }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnsettled = ride.owes + ride.owed > 0 && ride.phase === 'past';
  const open = (): void => router.navigate(`/ride/${ride.rideId}${isUnsettled ? '/settle' : ''}`);

  return (
    <Card>
      <Tappable onPress={open}>
        <Column>
          <Row>
            <Column fills>
              <Text type="label" tone="accent">
                {formatMoment(t, ride.departAt, now)}
              </Text>
            </Column>
            {(ride.phase !== 'past' || wasRidden(ride)) && (
              <Text type="header">{formatTaka(t, ride.share)}</Text>
            )}
          </Row>
          <Timeline stops={[ride.pins[0], ride.pins[ride.pins.length - 1]]} />
          <SummaryBadges ride={ride} />
        </Column>
      </Tappable>
      {ride.phase === 'past' && (
        <SideBySide>
          <Button
            kind="secondary"
            compact
            label={t('home.rideAgain')}
            onPress={() => router.navigate(rideAgainLink(ride, now))}
          />
          <Button
            kind="secondary"
            compact
            label={t('home.returnTrip')}
            onPress={() => router.navigate(returnTripLink(ride))}
          />
        </SideBySide>
      )}
    </Card>
  );
}
