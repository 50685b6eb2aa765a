import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/layout';
import { COLOR } from '@/constants/palette';

import { Row, SideBySide } from './boxes';
import { Button } from './button';
import { Footer } from './footer';
import { Glass } from './glass';
import { IconButton } from './icon-button';
import { KeyboardSafe } from './keyboard-safe';
import { Text } from './text';

type PanelProps = Pick<ViewProps, 'style' | 'children'> & {
  heading?: ReactNode;
  footer?: ReactNode;
};

/** Glass rising from the bottom edge. Its content scrolls while its footer stays pinned. */
export function SheetPanel({ heading, footer, style, children }: PanelProps): ReactNode {
  return (
    <Glass style={[styles.panel, style]}>
      <View style={styles.handle} />
      {heading}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Footer>{footer}</Footer>
    </Glass>
  );
}

type OverlayProps = { onClose: () => void; children: ReactNode };

/** Covers the screen for as long as it is mounted. Android's back closes it. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

type SheetProps = OverlayProps & {
  title: string;
  footer?: ReactNode;
  /** Makes closing ask first. */
  isDirty?: boolean;
};

/** A stray tap outside does not close it, since it may hold typed text. */
export function Sheet({ title, onClose, footer, isDirty, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const close = isDirty ? () => setAsking(true) : onClose;

  const question = (
    <>
      <Text type="strong" role="alert" centred>
        {t('common.discardTitle')}
      </Text>
      <SideBySide>
        <Button kind="destructive" label={t('common.discard')} onPress={onClose} />
        <Button label={t('common.keepEditing')} onPress={() => setAsking(false)} />
      </SideBySide>
    </>
  );
  const heading = (
    <Row style={styles.heading}>
      <Text type="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={close} />
    </Row>
  );

  return (
    <Overlay onClose={close}>
      <KeyboardSafe style={[styles.scrim, { paddingTop: top + SPACE.section }]}>
        <SheetPanel heading={heading} footer={isAsking ? question : footer}>
          {children}
        </SheetPanel>
      </KeyboardSafe>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', backgroundColor: COLOR.scrim },
  panel: {
    flexShrink: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.gap,
    borderRadius: 2,
    backgroundColor: COLOR.outline,
  },
  heading: { paddingHorizontal: SPACE.gutter },
  title: { flex: 1 },
  content: { gap: SPACE.wide, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
});
