import { REFRESH_RIDES } from '@/domain/calls/rides';
import { paths } from '@/domain/paths';
import type { User } from '@/domain/user';

import { callServer } from './call-server';
import { documentSource, type Source } from './sources';
import { save } from './writes';

/** The only fields that Firestore rules let the owner change. */
export type ProfileChanges = Partial<Pick<User, 'name' | 'locale' | 'notifications' | 'wallet'>>;

export function profileSource(userId: string): Source<User | null> {
  return documentSource(paths.user(userId));
}

export async function saveProfile(user: User, changes: ProfileChanges): Promise<void> {
  await save({ path: paths.user(user.id), update: changes });

  const showsOnRides = 'name' in changes || 'wallet' in changes;
  const mayHaveRides = user.verification === 'verified';
  if (showsOnRides && mayHaveRides) await callServer(REFRESH_RIDES, {});
}
