import type { ReactNode } from 'react';

import { AdSlot } from '@/components/handed-views';
import { hasSubscription } from '@/domain/user';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';

/** It has no box of its own, so a slot that draws nothing leaves no gap on the page. */
export function AdBanner(): ReactNode {
  const isSubscribed = hasSubscription(useUser(), useNow());
  return isSubscribed ? null : <AdSlot />;
}
