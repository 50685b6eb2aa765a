import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { tint, type Tone } from '@/constants/palette';

import { Column, Row } from './boxes';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export type NextStep = { label: string; onPress: () => void };

type Props = { tone: Tone; icon: IconName; title?: string; message: string; action?: NextStep };

export function Banner({ tone, icon, title, message, action }: Props): ReactNode {
  return (
    <Column style={[styles.banner, tint(tone)]}>
      <Row gap="wide" accessible role="alert" aria-live="polite">
        <Icon name={icon} tone={tone} />
        <Column gap="none" fills>
          {title !== undefined && (
            <Text type="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Column>
      </Row>
      {action && <Button kind="secondary" compact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.wide, borderRadius: RADIUS.row },
});
