import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm-button';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import type { Stretch } from '@/domain/point';
import type { Ride, Seat } from '@/domain/ride';
import { canReleaseSeat, isUnmarked, whyNotRequest } from '@/domain/ride-rules/allowed';
import { windowAround } from '@/domain/search/journey';
import { useCall } from '@/hooks/use-call';
import { useNow } from '@/hooks/use-now';
import { resultsLink } from '@/utils/links';

import { NotPickedUpButton } from './not-picked-up-button';
import { RequestButton } from './request-button';

function WithdrawButton({ seat }: { seat: Seat }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      kind="destructive"
      label={seat.status === 'requested' ? t('joining.withdrawRequest') : t('joining.withdrawSeat')}
      question={{
        title: t('joining.withdrawTitle'),
        message: t('joining.withdrawMessage'),
        confirmLabel: t('joining.withdrawConfirm'),
        destructive: true,
      }}
      action={useCall(WITHDRAW_SEAT)}
      input={{ rideId: seat.rideId }}
    />
  );
}

type Props = { ride: Ride; seat: Seat | null; stretch: Stretch | null; onFareRaised: () => void };

export function JoinerActions({ ride, seat, stretch, onFareRaised }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  if (seat && canReleaseSeat(ride, seat)) return <WithdrawButton seat={seat} />;
  if (seat?.status === 'dropped') {
    return (
      <Button
        label={t('settle.title')}
        onPress={() => router.navigate(`/ride/${ride.id}/settle`)}
      />
    );
  }
  if (seat && ride.travellerIds.includes(seat.riderId)) {
    return (
      <>
        <Button
          label={t('ride.liveTrip')}
          onPress={() => router.navigate(`/ride/${ride.id}/live`)}
        />
        {isUnmarked(ride, seat) && <NotPickedUpButton rideId={ride.id} riderId={seat.riderId} />}
      </>
    );
  }

  const reason = whyNotRequest(ride, seat, now);
  if (!reason && stretch) {
    return <RequestButton ride={ride} stretch={stretch} onFareRaised={onFareRaised} />;
  }

  const wanted = stretch ?? seat;
  const window = ride.departAt > now ? windowAround(ride.departAt) : null;
  const search = wanted
    ? resultsLink({ pickup: wanted.pickup, drop: wanted.drop, window, womenOnly: ride.womenOnly })
    : '/find';
  return (
    <Banner
      tone="waiting"
      icon="information-circle"
      message={t(`refusals.${reason ?? 'off_route'}`)}
      action={{ label: t('joining.findAnother'), onPress: () => router.navigate(search) }}
    />
  );
}
