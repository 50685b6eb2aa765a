import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { COLOR, type Tone } from '@/constants/palette';

import { Column, Row } from './boxes';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Tappable } from './tappable';
import { Text } from './text';

type Words = { icon: IconName; tone?: Tone; title: string; detail?: string };

function RowBody({
  icon,
  tone,
  title,
  detail,
  children,
}: Words & { children: ReactNode }): ReactNode {
  return (
    <Row gap="wide" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" fills>
        <Text type="strong" tone={tone === 'bad' ? 'bad' : 'plain'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text type="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

type ListRowProps = Words & { onPress: () => void; trailing?: ReactNode };

export function ListRow({ onPress, trailing, ...words }: ListRowProps): ReactNode {
  return (
    <Tappable onPress={() => onPress()}>
      <RowBody {...words}>
        {trailing ?? <Icon name="chevron-forward" tone="muted" size={16} />}
      </RowBody>
    </Tappable>
  );
}

type SwitchRowProps = Words & { value: boolean; onChange: (value: boolean) => void };

export function SwitchRow({ value, onChange, ...words }: SwitchRowProps): ReactNode {
  return (
    <RowBody {...words}>
      <Switch
        aria-label={words.title}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACE.wide}
        thumbColor={COLOR.text}
        trackColor={{ false: COLOR.outline, true: COLOR.accent }}
      />
    </RowBody>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: SPACE.wide,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
});
