import type { Pin } from '@/domain/point';
import { stored } from '@/services/storage';

import { useUser } from './use-profile';
import { useStored } from './use-stored';

const RECENTS_KEPT = 6;

export function useRecentPlaces(): { recents: Pin[]; remember: (pin: Pin) => void } {
  const [recents, update] = useStored(stored<Pin[]>('account', useUser().id, 'recent-places', []));
  return {
    recents,
    remember: (pin) =>
      void update((pins) =>
        [pin, ...pins.filter(({ label }) => label !== pin.label)].slice(0, RECENTS_KEPT),
      ),
  };
}
