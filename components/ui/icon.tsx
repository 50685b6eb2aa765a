import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { TONE, type Tone } from '@/constants/palette';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'cng';

/** Ionicons has no three-wheeler. */
const CNG_PATH =
  'M7 3.5h11a4 4 0 0 1 4 4V16H2v-4.5l3.1-6.8A2 2 0 0 1 7 3.5zM7 5.5 4.7 10.5H9v-5zm4 0V14h3.5v-3.5H20v-3a2 2 0 0 0-2-2zM3 19a2.4 2.4 0 1 0 4.8 0A2.4 2.4 0 1 0 3 19zm12.5 0a2.4 2.4 0 1 0 4.8 0 2.4 2.4 0 1 0-4.8 0z';

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Always decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tone = 'plain', color }: Props): ReactNode {
  const ink = color ?? TONE[tone];
  if (name !== 'cng') return <Ionicons name={name} size={size} color={ink} aria-hidden />;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={CNG_PATH} fill={ink} fillRule="evenodd" />
    </Svg>
  );
}
