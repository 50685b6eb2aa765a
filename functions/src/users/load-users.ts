import { paths } from '@/domain/paths';
import type { User } from '@/domain/user';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Server } from '../server';
import { dataOf } from '../snapshots';

/** An account that is being deleted counts as gone. */
export function liveUser(snapshot: DocumentSnapshot): User | null {
  const user = dataOf<User>(snapshot);
  return user?.standing === 'deleting' ? null : user;
}

export async function loadUser({ db }: Server, userId: string): Promise<User | null> {
  return liveUser(await db.doc(paths.user(userId)).get());
}

export async function loadUsers({ db }: Server, userIds: string[]): Promise<Map<string, User>> {
  if (userIds.length === 0) return new Map();
  const snapshots = await db.getAll(...[...new Set(userIds)].map((id) => db.doc(paths.user(id))));
  const users = snapshots.flatMap((snapshot) => liveUser(snapshot) ?? []);
  return new Map(users.map((user) => [user.id, user]));
}
