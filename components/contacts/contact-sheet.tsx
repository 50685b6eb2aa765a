import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Sheet } from '@/components/ui/sheet';
import type { EmergencyContact } from '@/domain/contact';
import { useContactForm } from '@/hooks/use-contact-form';

import { ContactFields } from './contact-fields';

type Props = { contact: EmergencyContact | null; onClose: () => void };

export function ContactSheet({ contact, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSaving, error } = useContactForm(contact, onClose);
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={isSaving} onPress={submit} />
    </>
  );

  return (
    <Sheet title={t(contact ? 'contacts.edit' : 'contacts.add')} onClose={onClose} footer={footer}>
      <ContactFields control={control} />
    </Sheet>
  );
}
