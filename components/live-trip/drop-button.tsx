import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DROP_SEAT } from '@/domain/calls/seats';
import { useGetOff } from '@/hooks/use-live-trip';

/** The sheet stays busy after the server's yes, until the changed ride arrives and Live trip moves on. */
export function DropButton({ rideId }: { rideId: string }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const drop = useGetOff(DROP_SEAT);

  return (
    <>
      <Button label={t('liveTrip.dropped')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('liveTrip.dropTitle')}
          message={t('liveTrip.dropMessage')}
          confirmLabel={t('liveTrip.dropConfirm')}
          progress={{ isPending: drop.isPending || drop.isSuccess, error: drop.error }}
          onConfirm={() => drop.mutate(rideId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
