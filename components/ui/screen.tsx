import type { ReactNode } from 'react';
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { bottomRest, roomForTabBar, SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

import { Footer } from './footer';
import { Header, type HeaderProps } from './header';
import { KeyboardSafe } from './keyboard-safe';

type Chrome = HeaderProps & { isTab?: boolean; footer?: ReactNode };
type Props = Chrome & { children: ReactNode };

function useScrollProps({ isTab, footer }: Chrome): ScrollViewProps {
  const { bottom } = useSafeAreaInsets();
  const inset = footer ? 0 : bottom;
  const paddingBottom = isTab ? roomForTabBar(inset) : bottomRest(inset);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom }],
  };
}

/** A header and a pinned footer, around content that scrolls by itself or not at all. */
export function ScreenFrame({ isTab, footer, children, ...header }: Props): ReactNode {
  return (
    <KeyboardSafe style={styles.page}>
      <Header onBack={isTab ? null : undefined} {...header} />
      {children}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardSafe>
  );
}

export function Screen({ children, ...chrome }: Props): ReactNode {
  const scrollProps = useScrollProps(chrome);
  return (
    <ScreenFrame {...chrome}>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </ScreenFrame>
  );
}

/** A screen whose content is one virtualised list. */
export function ListScreen<T>({ list, ...chrome }: Chrome & { list: FlatListProps<T> }): ReactNode {
  const scrollProps = useScrollProps(chrome);
  return (
    <ScreenFrame {...chrome}>
      <FlatList {...scrollProps} {...list} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLOR.page },
  content: { gap: SPACE.wide, paddingTop: SPACE.gap, paddingHorizontal: SPACE.gutter },
});
