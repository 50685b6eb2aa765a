import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FarePicture } from '@/components/fare/fare-picture';
import { RideHeaderActions } from '@/components/ride/ride-header-actions';
import { HostSettlement } from '@/components/settle/host-settlement';
import { JoinerSettlement } from '@/components/settle/joiner-settlement';
import { Button } from '@/components/ui/button';
import { LoadState } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { ratableRiders } from '@/domain/rating';
import { useUser } from '@/hooks/use-profile';
import { useOwnSeat, useRide, useRideId } from '@/hooks/use-ride';

export default function SettleScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const rideId = useRideId();
  const live = useRide(rideId);
  const ownSeat = useOwnSeat(rideId);
  const seat = ownSeat.data ?? null;
  const ride = live.data;

  const footer = ride && ratableRiders(ride, user.id).length > 0 && (
    <Button
      kind={seat && seat.paymentStatus !== 'unpaid' ? 'primary' : 'secondary'}
      icon="star"
      label={t('rate.title')}
      onPress={() => router.navigate(`/ride/${rideId}/rate`)}
    />
  );

  return (
    <Screen
      title={t('settle.title')}
      actions={ride && <RideHeaderActions ride={ride} seat={seat} />}
      footer={footer}
    >
      <LoadState of={ride && ride.hostId !== user.id ? ownSeat : live} />
      {ride?.hostId === user.id && <HostSettlement ride={ride} />}
      {ride && seat && <JoinerSettlement ride={ride} seat={seat} />}
      {ride && (
        <Section title={t('fare.title')}>
          <FarePicture ride={ride} />
        </Section>
      )}
    </Screen>
  );
}
