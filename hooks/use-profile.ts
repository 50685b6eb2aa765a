import { useMutation } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { User } from '@/domain/user';
import { type ProfileChanges, profileSource, saveProfile } from '@/services/profile';
import { useSession } from '@/stores/session';

import type { Mutation } from './use-call';
import { type Loadable, useLive } from './use-live';

/** The signed-in user's profile: null when nobody is signed in, or when the account is gone. */
export function useProfile(): Loadable<User | null> {
  const userId = useSession((session) => session.userId);
  const profile = useLive(userId === null ? null : profileSource(userId), { keep: true });
  const isGone = userId === null || profile.data?.standing === 'deleting';
  return isGone ? { ...profile, data: null } : profile;
}

export const UserContext = createContext<User | null>(null);

/** For screens behind sign-in, which the root layout shows only once there is a profile. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('This screen needs a signed-in user.');
  return user;
}

export function useSaveProfile(): Mutation<ProfileChanges> {
  const user = useUser();
  return useMutation({
    mutationFn: (changes: ProfileChanges) => saveProfile(user, changes),
    // Saves take turns, or on a slow network an earlier one could land last.
    scope: { id: 'profile' },
  });
}
