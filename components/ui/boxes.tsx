import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/layout';
import { STACK_ABOVE_SCALE } from '@/constants/typography';

type Props = ViewProps & {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its neighbours leave. */
  fills?: boolean;
};

export function Column({ gap = 'gap', fills, style, ...props }: Props): ReactNode {
  const spacing = gap !== 'none' && { gap: SPACE[gap] };
  return <View style={[spacing, fills && styles.fills, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: Props & { wraps?: boolean }): ReactNode {
  return <Column style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

/** Equal widths on one line, or one under another when the text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > STACK_ABOVE_SCALE) return <Column>{children}</Column>;
  return <Row>{Children.map(children, (child) => child && <Column fills>{child}</Column>)}</Row>;
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
