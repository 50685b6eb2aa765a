import { paths } from '@/domain/paths';
import type { User } from '@/domain/user';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { liveUser } from './load-users';

/** The account that uses a number. One that is still being deleted may share it, and does not count. */
export async function accountOn(
  db: Firestore,
  phone: string,
  tx?: Transaction,
): Promise<User | null> {
  const query = db.collection(paths.users).where('phone', '==', phone);
  const { docs } = await (tx ? tx.get(query) : query.get());
  return docs.map(liveUser).find((user) => user !== null) ?? null;
}
