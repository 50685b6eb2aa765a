import type { ReactNode } from 'react';

import { AdSlot } from '@/components/handed-views';
import { useUser } from '@/hooks/use-profile';

/** It has no box of its own, so a slot that draws nothing leaves no gap on the page. */
export function AdBanner(): ReactNode {
  const { isSubscriber } = useUser();
  return isSubscriber ? null : <AdSlot />;
}
