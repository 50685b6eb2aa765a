import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';

import { type ContactDetails, contactSchema, type EmergencyContact } from '@/domain/contact';
import { toLocalPhone } from '@/domain/phone';
import { saveContact } from '@/services/contacts';

import { useContacts } from './use-contacts';
import { useUser } from './use-profile';

type ContactEditing = {
  control: Control<ContactDetails>;
  submit: () => void;
  isSaving: boolean;
  error: Error | null;
};

/** Edits a contact, or adds one when given null. */
export function useContactForm(
  contact: EmergencyContact | null,
  onSaved: () => void,
): ContactEditing {
  const user = useUser();
  const others = (useContacts().data ?? []).filter(({ id }) => id !== contact?.id);

  const { control, handleSubmit } = useForm<ContactDetails>({
    resolver: zodResolver(contactSchema(user.phone, others)),
    defaultValues: contact
      ? { name: contact.name, phone: toLocalPhone(contact.phone), isTrusted: contact.isTrusted }
      : { name: '', phone: '', isTrusted: !others.some((other) => other.isTrusted) },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (details: ContactDetails) => saveContact(user.id, { ...details, id: contact?.id }),
  });

  const submit = handleSubmit((details) => mutate(details, { onSuccess: onSaved }));
  return { control, submit, isSaving: isPending, error };
}
