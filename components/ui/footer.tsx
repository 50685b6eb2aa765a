import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { bottomRest, SPACE } from '@/constants/layout';

import { Column } from './boxes';

type Props = { gutter?: number; children: ReactNode };

/** Actions pinned under scrolling content, clear of the home bar. */
export function Footer({ gutter = SPACE.gutter, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: bottomRest(bottom) }]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.gap },
});
