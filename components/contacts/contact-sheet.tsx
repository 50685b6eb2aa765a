import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import type { EmergencyContact } from '@/domain/contact';
import { useContactForm } from '@/hooks/use-contact-form';

import { ContactFields } from './contact-fields';

type Props = { contact: EmergencyContact | null; onClose: () => void };

export function ContactSheet({ contact, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useContactForm(contact, onClose);

  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      isDirty={form.isDirty}
      progress={form.saving}
      onSave={form.submit}
      onClose={onClose}
    >
      <ContactFields form={form} />
    </FormSheet>
  );
}
