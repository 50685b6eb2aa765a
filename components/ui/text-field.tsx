import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './field-frame';
import { TextBox, type TextBoxProps } from './text-box';

type Props<Values extends FieldValues, Output> = TextBoxProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...box
}: Props<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error, invalid } }) => (
        <FieldFrame label={box.label} problem={error} hint={hint}>
          <TextBox ref={ref} value={value} onChangeText={onChange} invalid={invalid} {...box} />
        </FieldFrame>
      )}
    />
  );
}
