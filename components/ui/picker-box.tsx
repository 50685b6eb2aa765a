import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

import { FIELD_BOX } from './field-frame';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type Props = {
  label: string;
  icon: IconName;
  value: string | undefined;
  placeholder?: string;
  invalid?: boolean;
  onPress: () => void;
};

/** Looks like an input, and opens a picker. */
export function PickerBox({ label, icon, value, placeholder, invalid, onPress }: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={value}
      onPress={onPress}
      style={[FIELD_BOX, invalid && styles.invalid]}
    >
      <Icon name={icon} tone={value ? 'accent' : 'muted'} />
      <Text type={value ? 'strong' : 'body'} tone={value ? 'plain' : 'muted'} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <Icon name="chevron-forward" tone="muted" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: COLOR.bad },
  value: { flex: 1, paddingVertical: SPACE.gap },
});
