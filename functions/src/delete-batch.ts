import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 2000;

/** Deletes a bounded batch of what the query finds, and says whether there may be more. */
export async function deleteBatch(query: Query): Promise<boolean> {
  const found = await query.limit(BATCH_SIZE).select().get();
  if (found.empty) return false;

  const batch = query.firestore.batch();
  for (const doc of found.docs) batch.delete(doc.ref);
  await batch.commit();
  return found.size === BATCH_SIZE;
}

export async function deleteAll(query: Query): Promise<void> {
  if (await deleteBatch(query)) await deleteAll(query);
}
