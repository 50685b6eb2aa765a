import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACE } from '@/constants/layout';
import { tint } from '@/constants/palette';
import { translator } from '@/utils/translator';
import { type ComponentType, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevMenu } from './dev-menu';
import type { FakePush } from '../stand-ins/push';

/** The app, with a handle on its left edge that opens the dev menu. */
export function withDevMenu(App: ComponentType, push: FakePush): ComponentType {
  return function AppWithDevMenu() {
    const [isOpen, setOpen] = useState(false);
    return (
      <SafeAreaProvider>
        <App />
        <Pressable
          role="button"
          aria-label="Dev menu"
          onPress={() => setOpen(true)}
          style={styles.handle}
        >
          <Icon name="construct" tone="waiting" size={11} />
        </Pressable>
        <I18nextProvider i18n={translator}>
          {isOpen && <DevMenu push={push} onClose={() => setOpen(false)} />}
        </I18nextProvider>
      </SafeAreaProvider>
    );
  };
}

const styles = StyleSheet.create({
  // No wider than a page's gutter, where the app has no controls.
  handle: {
    ...tint('waiting'),
    position: 'absolute',
    top: '25%',
    left: 0,
    width: SPACE.gutter,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.chip,
    borderBottomRightRadius: RADIUS.chip,
  },
});
