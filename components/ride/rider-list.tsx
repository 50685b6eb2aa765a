import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderMenu } from '@/components/safety/rider-menu';
import { Column } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { DECLINE_SEAT } from '@/domain/calls/seats';
import type { Joiner, Ride } from '@/domain/ride';
import { isBeforeStart } from '@/domain/ride-rules/allowed';
import { useCall } from '@/hooks/use-call';
import { useUser } from '@/hooks/use-profile';

import { RiderLine } from './rider-line';

function RemoveJoinerButton({ rideId, joiner }: { rideId: string; joiner: Joiner }): ReactNode {
  const { t } = useTranslation();
  const label = t('hosting.remove', { name: joiner.name });
  return (
    <ConfirmButton
      kind="link"
      compact
      label={label}
      question={{
        title: label,
        message: t('hosting.declineMessage'),
        confirmLabel: t('hosting.removeConfirm'),
        destructive: true,
      }}
      action={useCall(DECLINE_SEAT)}
      input={{ rideId, riderId: joiner.riderId }}
    />
  );
}

export function RiderList({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const canRemove = user.id === ride.hostId && isBeforeStart(ride);
  const menuFor = (id: string, name: string | null): ReactNode =>
    id !== user.id && name !== null && <RiderMenu rideId={ride.id} rider={{ id, name }} />;

  return (
    <Section title={t('ride.riders')}>
      <Card>
        <RiderLine rider={ride.host} caption={t('ride.host')}>
          {menuFor(ride.hostId, ride.host.name)}
        </RiderLine>
        {ride.joiners.map((joiner) => (
          <Column key={joiner.riderId} gap="none">
            <RiderLine rider={joiner} caption={t(`statuses.${joiner.status}`)}>
              {menuFor(joiner.riderId, joiner.name)}
            </RiderLine>
            {canRemove && <RemoveJoinerButton rideId={ride.id} joiner={joiner} />}
          </Column>
        ))}
        <Text type="caption" tone="muted">
          {t('ride.verifiedMeans')}
        </Text>
      </Card>
    </Section>
  );
}
