import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the screen and ends at the keyboard. Android draws edge to edge and no longer resizes the
 * window, so it needs the padding as iOS does. The keyboard covers the bottom inset, which is given back.
 */
export function KeyboardSafe({ style, ...props }: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
