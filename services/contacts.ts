import type { EmergencyContact } from '@/domain/contact';
import { paths } from '@/domain/paths';

import { querySource, type Source } from './sources';

export function contactsSource(userId: string): Source<EmergencyContact[]> {
  return querySource(paths.contacts(userId), 'all', []);
}
