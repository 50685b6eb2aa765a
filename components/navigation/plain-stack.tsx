import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { COLOR } from '@/constants/palette';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLOR.page } };

/** Screens draw their own headers. */
export function PlainStack({ children }: { children?: ReactNode }): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>;
}
