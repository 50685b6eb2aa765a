import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveMap } from '@/components/live-trip/live-map';
import { LocationGate } from '@/components/live-trip/location-gate';
import { TripActions } from '@/components/live-trip/trip-actions';
import { SosButton } from '@/components/safety/sos-button';
import { IconButton } from '@/components/ui/icon-button';
import { LoadState } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { hasFinishedRiding } from '@/domain/trip-progress';
import { useLocationAccess } from '@/hooks/use-location-access';
import { useUser } from '@/hooks/use-profile';
import { useRide, useRideId } from '@/hooks/use-ride';

export default function LiveTripScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const rideId = useRideId();
  const loadable = useRide(rideId);
  const access = useLocationAccess();
  const ride = loadable.data;

  const header = {
    title: t('liveTrip.title'),
    actions: (
      <IconButton
        icon="list"
        label={t('liveTrip.details')}
        onPress={() => router.dismissTo(`/ride/${rideId}`)}
      />
    ),
  };

  if (ride?.travellerIds.includes(user.id)) {
    if (access.status === 'ready') return <LiveMap ride={ride} {...header} />;
    return (
      <Screen {...header} footer={<TripActions ride={ride} />}>
        <LocationGate />
      </Screen>
    );
  }

  if (ride && hasFinishedRiding(ride, user.id)) return <Redirect href={`/ride/${rideId}/settle`} />;
  // The phone's copy may be from before the start, so only the server's word sends anyone back.
  if (ride !== undefined && !loadable.isStale) return <Redirect href={`/ride/${rideId}`} />;
  return (
    <Screen {...header} footer={<SosButton large rideId={rideId} />}>
      <LoadState of={loadable} />
    </Screen>
  );
}
