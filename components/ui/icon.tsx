import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { TONE, type Tone } from '@/constants/palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Always decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, tone = 'plain', color }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={color ?? TONE[tone]} aria-hidden />;
}
