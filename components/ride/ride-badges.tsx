import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/boxes';
import type { Tone } from '@/constants/palette';
import type { PaymentStatus, Ride, RideStatus, SeatStatus } from '@/domain/ride';

import { VEHICLE_ICON } from './vehicle-icon';

type Status = RideStatus | SeatStatus | PaymentStatus;

const STATUS_TONE: Record<Status, Tone> = {
  open: 'accent',
  full: 'info',
  in_progress: 'good',
  completed: 'muted',
  cancelled: 'bad',
  requested: 'waiting',
  accepted: 'good',
  declined: 'bad',
  withdrawn: 'muted',
  aboard: 'good',
  dropped: 'muted',
  no_show: 'bad',
  unpaid: 'waiting',
  paid: 'info',
  confirmed: 'good',
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONE[status]} label={t(`statuses.${status}`)} />;
}

export function WomenOnlyBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="info" icon="woman" label={t('ride.womenOnly')} />;
}

type Props = {
  ride: Pick<Ride, 'vehicleType' | 'womenOnly' | 'cashOnly'>;
  /** Null once seats can no longer be taken. */
  seatsLeft: number | null;
  /** Badges that go first. */
  children: ReactNode;
};

export function RideBadges({ ride, seatsLeft, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wraps>
      {children}
      <Badge icon={VEHICLE_ICON[ride.vehicleType]} label={t(`vehicles.${ride.vehicleType}`)} />
      {seatsLeft !== null && <Badge label={t('ride.seatsLeft', { count: seatsLeft })} />}
      {ride.cashOnly && <Badge label={t('ride.cashOnly')} />}
      {ride.womenOnly && <WomenOnlyBadge />}
    </Row>
  );
}
