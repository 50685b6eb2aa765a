import { type ReactNode, useState } from 'react';

import type { User } from '@/domain/user';
import { UserContext } from '@/hooks/use-profile';

type Props = { user: User | null; children: ReactNode };

/** After a sign-out the closing screens draw once more, so they are still given the last user. */
export function UserProvider({ user, children }: Props): ReactNode {
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);
  return <UserContext value={user ?? lastUser}>{children}</UserContext>;
}
