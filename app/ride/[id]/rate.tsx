import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingCard } from '@/components/settle/rating-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ratableRiders } from '@/domain/rating';
import { useUser } from '@/hooks/use-profile';
import { useGivenRatings } from '@/hooks/use-ratings';
import { useRide, useRideId } from '@/hooks/use-ride';

export default function RateScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const rideId = useRideId();
  const ride = useRide(rideId);
  const ratings = useGivenRatings(rideId);
  const riders = ride.data && ratings.data && ratableRiders(ride.data, user.id);

  return (
    <Screen title={t('rate.title')}>
      <Text tone="muted">{t('rate.intro')}</Text>
      <LoadState of={ride.data ? ratings : ride} />
      {riders?.length === 0 && (
        <EmptyState
          icon="star"
          title={t('rate.noneTitle')}
          hint={t('refusals.did_not_ride_together')}
        />
      )}
      {riders?.map((rider) => (
        <RatingCard
          key={rider.id}
          rideId={rideId}
          rider={rider}
          given={ratings.data?.find((rating) => rating.toId === rider.id)}
        />
      ))}
      <Button kind="secondary" label={t('rate.finish')} onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}
