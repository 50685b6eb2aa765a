import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/identity/name-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useNameForm } from '@/hooks/use-name-form';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, isDirty, saving, submit } = useNameForm(onClose);

  return (
    <FormSheet
      title={t('settings.name')}
      isDirty={isDirty}
      progress={saving}
      onSave={submit}
      onClose={onClose}
    >
      <Text tone="muted">{t('signUp.nameReason')}</Text>
      <NameField control={control} onSubmit={submit} />
    </FormSheet>
  );
}
