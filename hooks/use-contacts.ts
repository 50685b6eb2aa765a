import type { EmergencyContact } from '@/domain/contact';
import { contactsSource } from '@/services/contacts';

import { type Loadable, useLive } from './use-live';
import { useUser } from './use-profile';

export function useContacts(): Loadable<EmergencyContact[]> {
  return useLive(contactsSource(useUser().id), { keep: true });
}
