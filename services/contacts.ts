import { doc, runTransaction } from 'firebase/firestore';

import {
  CONTACT_IDS,
  contactChanges,
  type ContactDraft,
  type EmergencyContact,
} from '@/domain/contact';
import { paths } from '@/domain/paths';

import { parts } from './parts';
import { querySource, type Source } from './sources';
import { save } from './writes';

export function contactsSource(userId: string): Source<EmergencyContact[]> {
  return querySource(paths.contacts(userId), 'all', []);
}

/** Reads the contacts afresh: going by the phone's copy could overwrite one that another phone added. */
export function saveContact(userId: string, draft: ContactDraft): Promise<void> {
  const { db } = parts().firebase;
  const path = paths.contacts(userId);
  return runTransaction(
    db,
    async (tx) => {
      const slots = await Promise.all(CONTACT_IDS.map((id) => tx.get(doc(db, path, id))));
      const contacts = slots
        .filter((slot) => slot.exists())
        .map((slot) => slot.data() as EmergencyContact);
      for (const contact of contactChanges(userId, contacts, draft)) {
        tx.set(doc(db, path, contact.id), contact);
      }
    },
    { maxAttempts: 1 },
  );
}

export function removeContact({ userId, id }: EmergencyContact): Promise<void> {
  return save({ path: `${paths.contacts(userId)}/${id}`, remove: true });
}
