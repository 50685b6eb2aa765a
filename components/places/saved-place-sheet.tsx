import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { hasOwnName, type SavedPlace, savedPlaceFormSchema } from '@/domain/saved-place';
import { useRemovePlace, useSavePlace } from '@/hooks/use-saved-places';

import { PlaceField } from './place-field';
import { savedPlaceLook } from './saved-place-look';

type Props = { id: SavedPlace['id']; saved: SavedPlace | undefined; onClose: () => void };

export function SavedPlaceSheet({ id, saved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const save = useSavePlace();
  const remove = useRemovePlace();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedPlaceFormSchema(id)),
    defaultValues: { name: saved?.name ?? '', pin: saved ?? null },
  });
  const { title } = savedPlaceLook(t, saved ?? { id, name: t('savedPlaces.add') });

  const footer = (
    <>
      <ErrorBanner error={save.error ?? remove.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={handleSubmit((place) => save.mutate(place, { onSuccess: onClose }))}
      />
      {saved && (
        <Button
          kind="destructive"
          label={t('common.remove')}
          busy={remove.isPending}
          onPress={() => remove.mutate(id, { onSuccess: onClose })}
        />
      )}
    </>
  );

  return (
    <Sheet title={title} isDirty={formState.isDirty} onClose={onClose} footer={footer}>
      <PlaceField control={control} name="pin" icon="location" label={t('savedPlaces.place')} />
      {hasOwnName(id) && (
        <TextField
          control={control}
          name="name"
          icon="star"
          label={t('savedPlaces.name')}
          hint={t('savedPlaces.nameHint')}
        />
      )}
    </Sheet>
  );
}
