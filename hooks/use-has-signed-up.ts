import type { User } from '@/domain/user';

/** Whether the user is past the pages of sign-up. */
export function useHasSignedUp(user: User | null): boolean {
  return user !== null && user.name !== '' && user.selfieUrl !== null;
}
