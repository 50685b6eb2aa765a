import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '@/components/contacts/contact-fields';
import { FlowPage } from '@/components/flow/flow-page';
import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorBanner } from '@/components/ui/error-banner';
import type { ContactForm } from '@/hooks/use-contact-form';

type Props = { form: ContactForm; onBack: () => void; onSkip: () => void };

export function ContactStep({ form, onBack, onSkip }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDirty, saving, submit } = form;
  const [isAsking, setAsking] = useState(false);

  return (
    <FlowPage
      step="contact"
      question={t('signUp.contactQuestion')}
      reason={t('signUp.contactReason')}
      onBack={onBack}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <SideBySide>
            <Button
              kind="secondary"
              label={t('signUp.contactLater')}
              disabled={saving.isPending}
              onPress={isDirty ? () => setAsking(true) : onSkip}
            />
            <Button label={t('common.save')} busy={saving.isPending} onPress={submit} />
          </SideBySide>
        </>
      }
    >
      <ContactFields form={form} />
      {isAsking && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          destructive
          onConfirm={onSkip}
          onClose={() => setAsking(false)}
        />
      )}
    </FlowPage>
  );
}
