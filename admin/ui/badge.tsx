import type { ReactNode } from 'react';

import { COLOR, tint, TONE, type Tone } from '@/constants/palette';

const SOS_COLOURS = { backgroundColor: COLOR.sos, borderColor: COLOR.sos, color: COLOR.onSos };

export function Badge({ tone, children }: { tone: Tone | 'sos'; children: ReactNode }): ReactNode {
  const colours = tone === 'sos' ? SOS_COLOURS : { ...tint(tone), color: TONE[tone] };
  return (
    <span className="badge" style={colours}>
      {children}
    </span>
  );
}
