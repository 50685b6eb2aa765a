import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Column } from './boxes';
import { Text } from './text';

type Props = { title: string; children?: ReactNode };

export function Section({ title, children }: Props): ReactNode {
  return (
    <Column style={styles.section}>
      <Text type="label" tone="muted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A page's own gap makes up the rest of the space above a section.
  section: { marginTop: SPACE.section - SPACE.wide },
});
