import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/ui/field-frame';
import type { IconName } from '@/components/ui/icon';
import { PickerBox } from '@/components/ui/picker-box';
import type { Pin, Point } from '@/domain/point';

import { PlacePicker } from './place-picker';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  icon: IconName;
  /** The field that shows a fault of the pair, and so is checked again when this one changes. */
  otherEnd?: FieldPath<Values>;
  /** A ride's route, to draw on the picker's map. */
  route?: Point[];
};

export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  otherEnd,
  route,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: otherEnd } });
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
          route={route}
          onPick={field.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
