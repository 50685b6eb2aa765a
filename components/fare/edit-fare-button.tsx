import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { EDIT_FARE } from '@/domain/calls/rides';
import { typedFareSchema } from '@/domain/fare';
import { localDigits } from '@/domain/locale';
import type { Ride } from '@/domain/ride';
import { useCall } from '@/hooks/use-call';
import { useLocale } from '@/hooks/use-locale';

function FareSheet({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const edit = useCall(EDIT_FARE);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ fareTotal: typedFareSchema })),
    defaultValues: { fareTotal: localDigits(ride.fareTotal, useLocale()) },
  });

  return (
    <FormSheet
      title={t('hosting.editFare')}
      isDirty={formState.isDirty}
      progress={edit}
      onSave={handleSubmit((typed) =>
        edit.mutate({ rideId: ride.id, ...typed }, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="fareTotal"
        icon="cash"
        inputMode="numeric"
        large
        label={t('offer.fare')}
        hint={t('hosting.raiseWarning')}
      />
    </FormSheet>
  );
}

export function EditFareButton({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        compact
        label={t('hosting.editFare')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <FareSheet ride={ride} onClose={() => setEditing(false)} />}
    </>
  );
}
