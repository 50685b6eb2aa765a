import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/ui/field-frame';
import type { IconName } from '@/components/ui/icon';
import { PickerBox } from '@/components/ui/picker-box';
import type { Pin } from '@/domain/point';

import { PlacePicker } from './place-picker';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  icon: IconName;
};

export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setPicking] = useState(false);
  const pin: Pin | null = field.value;

  return (
    <FieldFrame label={label} problem={fieldState.error}>
      <PickerBox
        label={label}
        icon={icon}
        value={pin?.label}
        placeholder={t('places.placeholder')}
        invalid={fieldState.invalid}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <PlacePicker
          title={label}
          value={pin}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
