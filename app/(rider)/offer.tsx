import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartureField } from '@/components/offer/departure-field';
import { FareField } from '@/components/offer/fare-field';
import { OfferRecap } from '@/components/offer/offer-recap';
import { VehicleFields } from '@/components/offer/vehicle-fields';
import { ViaField } from '@/components/offer/via-field';
import { WomenOnlyField } from '@/components/offer/women-only-field';
import { PlaceField } from '@/components/places/place-field';
import { RideBlocker } from '@/components/ride/ride-blocker';
import { Column } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { offerDraftSchema } from '@/domain/offer-form';
import { useJsonParam } from '@/hooks/use-json-param';
import { useOfferForm } from '@/hooks/use-offer-form';
import { useRideBlocker } from '@/hooks/use-ride-blocker';
import { usePostRides } from '@/hooks/use-ride-queue';

function showPosted(rideId: string | null): void {
  if (rideId === null) router.dismissTo('/');
  else router.replace(`/ride/${rideId}`);
}

export default function OfferScreen(): ReactNode {
  const { t } = useTranslation();
  const blocker = useRideBlocker();
  const post = usePostRides(useLocalSearchParams<{ replaces?: string }>().replaces);
  const { control, handleSubmit, formState } = useOfferForm(
    useJsonParam('draft', offerDraftSchema) ?? {},
  );

  if (blocker) {
    return (
      <Screen title={t('offer.title')}>
        <EmptyState
          icon="shield-half"
          title={t('offer.blockedTitle')}
          hint={t('offer.blockedHint')}
        >
          <RideBlocker reason={blocker} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={post.error} />
      {Object.keys(formState.errors).length > 0 ? (
        <Text type="label" tone="bad" centred>
          {t('offer.checkAbove')}
        </Text>
      ) : (
        <OfferRecap control={control} />
      )}
      <Button
        label={t('offer.post')}
        busy={post.isPending}
        onPress={handleSubmit((offers) => post.mutate(offers, { onSuccess: showPosted }))}
      />
    </>
  );

  return (
    <Screen title={t('offer.title')} footer={footer}>
      <Column gap="none">
        <PlaceField
          control={control}
          name="from"
          otherEnd="to"
          icon="ellipse-outline"
          label={t('plan.pickup')}
        />
        <PlaceField control={control} name="to" icon="location" label={t('plan.destination')} />
        <ViaField control={control} />
      </Column>
      <DepartureField control={control} />
      <Column gap="none">
        <VehicleFields control={control} />
        <FareField control={control} />
      </Column>
      <WomenOnlyField control={control} name="womenOnly" detail={t('offer.womenOnlyHint')} />
      <DiscardGuard when={formState.isDirty && (post.isIdle || post.isError)} />
    </Screen>
  );
}
