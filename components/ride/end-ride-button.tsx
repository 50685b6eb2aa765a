import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/confirm-button';
import { END_RIDE } from '@/domain/calls/rides';
import type { Ride } from '@/domain/ride';
import { isUnmarked } from '@/domain/ride-rules/allowed';
import { useGetOff } from '@/hooks/use-live-trip';

import { UnmarkedSeats } from './unmarked-seats';

export function EndRideButton({ ride, onDone }: { ride: Ride; onDone?: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasUnmarked = ride.joiners.some((joiner) => isUnmarked(ride, joiner));

  return (
    <ConfirmButton
      kind="secondary"
      label={t('hosting.end')}
      question={{
        title: t('hosting.endTitle'),
        message: hasUnmarked ? t('hosting.endUnmarked') : t('hosting.endMessage'),
        confirmLabel: t('hosting.endConfirm'),
      }}
      action={useGetOff(END_RIDE)}
      input={ride.id}
      onDone={onDone}
    >
      <UnmarkedSeats ride={ride} />
    </ConfirmButton>
  );
}
