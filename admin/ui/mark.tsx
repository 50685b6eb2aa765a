import type { ReactNode } from 'react';

import { MARK } from '@/constants/mark';
import { COLOR } from '@/constants/palette';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <g fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round">
        <path d={MARK.joiningPath} stroke={COLOR.accent} />
        <path d={MARK.mainPath} stroke={COLOR.accentPale} />
        <circle {...MARK.destination} stroke={COLOR.accentPale} />
      </g>
      <circle {...MARK.joiningStart} fill={COLOR.accent} />
      <circle {...MARK.mainStart} fill={COLOR.accentPale} />
    </svg>
  );
}
