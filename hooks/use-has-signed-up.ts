import type { User } from '@/domain/user';
import { useSession } from '@/stores/session';

/** Whether the user is past the pages of sign-up. It never looks at contacts, which can be removed later. */
export function useHasSignedUp(user: User | null): boolean {
  const signingUpId = useSession((session) => session.signingUpId);
  if (user === null) return false;
  // A suspended account cannot save a name or a selfie, and must still reach "Delete account".
  if (user.standing === 'suspended') return true;
  return user.name !== '' && user.selfieUrl !== null && user.id !== signingUpId;
}
