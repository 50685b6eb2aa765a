import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import type { Tone } from '@/constants/palette';

import { Column } from './boxes';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  /** The next steps, as buttons. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, hint, children }: Props): ReactNode {
  return (
    <Column gap="gutter" style={styles.state}>
      <Column style={styles.words}>
        <IconTile icon={icon} tone={tone} size={64} />
        <Text type="header" role="heading" centred>
          {title}
        </Text>
        <Text tone="muted" centred>
          {hint}
        </Text>
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingTop: SPACE.section },
  words: { alignItems: 'center' },
});
