import { useEffect, useEffectEvent, useState } from 'react';

import { SECOND_MS } from '@/domain/time';
import { feelHoldDone, feelHoldStart } from '@/services/hold-haptics';

const HINT_MS = 3 * SECOND_MS;

type HoldState = 'idle' | 'holding' | 'letGoEarly';
type Hold = { state: HoldState; onPressIn: () => void; onPressOut: () => void };

/** Pressable's own long press gives up once the finger slides 10 points, which it does in a moving vehicle. */
export function useHold(holdMs: number, onHeld: () => void): Hold {
  const [state, setState] = useState<HoldState>('idle');

  const onTimeUp = useEffectEvent(() => {
    setState('idle');
    if (state !== 'holding') return;
    onHeld();
    feelHoldDone();
  });
  useEffect(() => {
    if (state === 'idle') return;
    const timer = setTimeout(() => onTimeUp(), state === 'holding' ? holdMs : HINT_MS);
    return () => clearTimeout(timer);
  }, [state, holdMs]);

  return {
    state,
    onPressIn() {
      setState('holding');
      feelHoldStart();
    },
    onPressOut: () => setState((current) => (current === 'holding' ? 'letGoEarly' : current)),
  };
}
