import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { type Balance, fetchBalance } from '@/services/history';

import { type Loadable, toLoadable } from './use-live';
import { useUser } from './use-profile';

/** What the user still owes and is owed, read again whenever the screen comes back into view. */
export function useBalance(): Loadable<Balance> {
  const { id } = useUser();
  const enabled = useIsFocused();
  return toLoadable(
    useQuery({ queryKey: ['balance', id], queryFn: () => fetchBalance(id), enabled }),
  );
}
