import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/identity/name-field';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useNameForm } from '@/hooks/use-name-form';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSaving, error } = useNameForm(onClose);
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={isSaving} onPress={submit} />
    </>
  );

  return (
    <Sheet title={t('settings.name')} onClose={onClose} footer={footer}>
      <Text tone="muted">{t('signUp.nameReason')}</Text>
      <NameField control={control} onSubmit={submit} />
    </Sheet>
  );
}
