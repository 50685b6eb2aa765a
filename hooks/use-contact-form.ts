import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';

import { type ContactDetails, contactSchema, type EmergencyContact } from '@/domain/contact';
import { toLocalPhone } from '@/domain/phone';
import { saveContact } from '@/services/contacts';

import type { Mutation } from './use-call';
import { useContacts } from './use-contacts';
import { useUser } from './use-profile';

export type ContactForm = {
  control: Control<ContactDetails>;
  isDirty: boolean;
  saving: Mutation<ContactDetails>;
  focusPhone: () => void;
  submit: () => void;
};

/** Edits a contact, or adds one when given null. */
export function useContactForm(contact: EmergencyContact | null, onSaved: () => void): ContactForm {
  const user = useUser();
  const others = (useContacts().data ?? []).filter(({ id }) => id !== contact?.id);

  const { control, handleSubmit, setFocus, formState } = useForm<ContactDetails>({
    resolver: zodResolver(contactSchema(user.phone, others)),
    defaultValues: contact
      ? { name: contact.name, phone: toLocalPhone(contact.phone), isTrusted: contact.isTrusted }
      : { name: '', phone: '', isTrusted: !others.some((other) => other.isTrusted) },
  });
  const saving = useMutation({
    mutationFn: (details: ContactDetails) => saveContact(user.id, { ...details, id: contact?.id }),
  });

  const submit = handleSubmit((details) => saving.mutate(details, { onSuccess: onSaved }));
  const focusPhone = (): void => setFocus('phone');
  return { control, isDirty: formState.isDirty, saving, focusPhone, submit };
}
