import type { ReactNode } from 'react';

import { useCrashContext } from '@/hooks/use-crash-report';

/** A component of its own, so that following the route does not redraw the root layout. */
export function CrashContext({ userName }: { userName: string }): ReactNode {
  useCrashContext(userName);
  return null;
}
