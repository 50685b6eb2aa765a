import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MARK } from '@/constants/mark';
import { COLOR } from '@/constants/palette';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round">
        <Path d={MARK.joiningPath} stroke={COLOR.accent} />
        <Path d={MARK.mainPath} stroke={COLOR.accentPale} />
        <Circle {...MARK.destination} stroke={COLOR.accentPale} />
      </G>
      <Circle {...MARK.joiningStart} fill={COLOR.accent} />
      <Circle {...MARK.mainStart} fill={COLOR.accentPale} />
    </Svg>
  );
}
