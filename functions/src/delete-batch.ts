import type { Query } from 'firebase-admin/firestore';

import { finishAll } from './finish-all';

const BATCH_SIZE = 2000;

/** Deletes a bounded batch of what the query finds, and says whether there may be more. */
export async function deleteBatch(query: Query): Promise<boolean> {
  const found = await query.limit(BATCH_SIZE).select().get();
  if (found.empty) return false;

  // One atomic write takes 10 MiB, index entries included, which this many documents can pass.
  const writer = query.firestore.bulkWriter();
  const deletions = found.docs.map((doc) => writer.delete(doc.ref));
  await finishAll([...deletions, writer.close()]);
  return found.size === BATCH_SIZE;
}

export async function deleteAll(query: Query): Promise<void> {
  if (await deleteBatch(query)) await deleteAll(query);
}
