import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '@/components/contacts/contact-fields';
import { FlowPage } from '@/components/flow/flow-page';
import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { useContactForm } from '@/hooks/use-contact-form';

type Props = { onBack: () => void; onDone: () => void };

export function ContactStep({ onBack, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSaving, error } = useContactForm(null, onDone);

  return (
    <FlowPage
      step="contact"
      question={t('signUp.contactQuestion')}
      reason={t('signUp.contactReason')}
      onBack={onBack}
      footer={
        <>
          <ErrorBanner error={error} />
          <SideBySide>
            <Button
              kind="secondary"
              label={t('signUp.contactLater')}
              disabled={isSaving}
              onPress={onDone}
            />
            <Button label={t('common.save')} busy={isSaving} onPress={submit} />
          </SideBySide>
        </>
      }
    >
      <ContactFields control={control} />
    </FlowPage>
  );
}
