import { useMutation } from '@tanstack/react-query';

import type { EmergencyContact } from '@/domain/contact';
import { contactsSource, removeContact } from '@/services/contacts';

import type { Mutation } from './use-call';
import { type Loadable, useLive } from './use-live';
import { useUser } from './use-profile';

export function useContacts(): Loadable<EmergencyContact[]> {
  return useLive(contactsSource(useUser().id), { keep: true });
}

export function useRemoveContact(): Mutation<EmergencyContact> {
  return useMutation({ mutationFn: removeContact });
}
