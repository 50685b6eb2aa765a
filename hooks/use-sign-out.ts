import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { signOut } from '@/services/sign-in';
import { clearShelf } from '@/services/storage';
import { useSession } from '@/stores/session';

import type { Mutation } from './use-call';

export function useSignOut(): Mutation {
  return useMutation({ mutationFn: signOut });
}

/** An account can be deleted from another phone. This one then lets go of it, and of all that waited to be sent. */
export function useSignOutWhenDeleted(hasNoProfile: boolean): void {
  const userId = useSession((session) => session.userId);
  useEffect(() => {
    if (userId !== null && hasNoProfile) void clearShelf('outbox', userId).then(signOut);
  }, [userId, hasNoProfile]);
}
