import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';
import { TYPE } from '@/constants/typography';
import { useLocale } from '@/hooks/use-locale';

import { FIELD_BOX } from './field-frame';
import { Icon, type IconName } from './icon';
import { fontFor } from './text';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  icon?: IconName;
  /** The one big answer on a page of a guided flow. */
  large?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

/** A bare input. In a form, use TextField, which adds the visible label and the error. */
export function TextBox({ label, icon, large, invalid, ...input }: TextBoxProps): ReactNode {
  const locale = useLocale();
  const [isFocused, setFocused] = useState(false);
  const type = large ? 'title' : 'body';

  return (
    <View style={[FIELD_BOX, isFocused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} tone={isFocused ? 'accent' : 'muted'} />}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={TYPE[type].scaleLimit}
        placeholderTextColor={COLOR.muted}
        selectionColor={COLOR.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, fontFor(type, locale)]}
        {...input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: COLOR.accent },
  invalid: { borderColor: COLOR.bad },
  input: { flex: 1, minWidth: 0, maxHeight: 140, paddingVertical: SPACE.wide, color: COLOR.text },
});
