import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import type { NameForm } from '@/domain/name';

type Props = { control: Control<NameForm>; onSubmit: () => void };

export function NameField({ control, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="name"
      label={t('signUp.nameLabel')}
      icon="person"
      large
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
