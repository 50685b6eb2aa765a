import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowPage } from '@/components/flow/flow-page';
import { NameField } from '@/components/identity/name-field';
import { SignOutSheet } from '@/components/settings/sign-out-sheet';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { useNameForm } from '@/hooks/use-name-form';

export function NameStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, saving, submit } = useNameForm(onDone);
  const [isSigningOut, setSigningOut] = useState(false);

  return (
    <FlowPage
      step="name"
      question={t('signUp.nameQuestion')}
      reason={t('signUp.nameReason')}
      onBack={null}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button label={t('common.continue')} busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <NameField control={control} onSubmit={submit} />
      <Button kind="link" label={t('settings.signOut')} onPress={() => setSigningOut(true)} />
      {isSigningOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </FlowPage>
  );
}
