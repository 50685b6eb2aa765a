import { doc, type DocumentData, runTransaction } from 'firebase/firestore';

import { parts } from './parts';

export type Write =
  | { path: string; set: DocumentData }
  | { path: string; update: DocumentData }
  | { path: string; remove: true };

/**
 * Saves the writes together, or fails. Offline, a plain Firestore write shows as saved, never
 * settles, and is lost when the app closes. A transaction goes straight to the server instead.
 */
export function save(...writes: Write[]): Promise<void> {
  const { db } = parts().firebase;
  return runTransaction(
    db,
    async (tx) => {
      for (const write of writes) {
        const ref = doc(db, write.path);
        if ('set' in write) tx.set(ref, write.set);
        else if ('update' in write) tx.update(ref, write.update);
        else tx.delete(ref);
      }
    },
    { maxAttempts: 1 },
  );
}
