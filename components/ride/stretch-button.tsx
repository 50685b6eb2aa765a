import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlaceField } from '@/components/places/place-field';
import { Column } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Point, Stretch } from '@/domain/point';
import { stretchOnRouteSchema } from '@/domain/ride-outlook';

type Props = { route: Point[]; stretch: Stretch; onChange: (stretch: Stretch) => void };

function StretchSheet({
  route,
  stretch,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stretchOnRouteSchema(route)),
    defaultValues: { pickup: stretch.pickup, drop: stretch.drop },
    mode: 'onChange',
  });
  const done = handleSubmit((changed) => {
    onChange(changed);
    onClose();
  });

  return (
    <Sheet
      title={t('joining.stops')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={done} />}
    >
      <Text tone="muted">{t('joining.stopsHint')}</Text>
      <Column gap="none">
        <PlaceField
          control={control}
          name="pickup"
          otherEnd="drop"
          icon="ellipse-outline"
          label={t('ride.yourPickup')}
          route={route}
        />
        <PlaceField
          control={control}
          name="drop"
          icon="location"
          label={t('ride.yourDrop')}
          route={route}
        />
      </Column>
    </Sheet>
  );
}

/** Lets a joiner move their pickup or drop before asking, as from their own door to the main road. */
export function StretchButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        compact
        label={t('joining.changeStops')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <StretchSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
