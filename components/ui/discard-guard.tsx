import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';

/** Asks before a screen that holds unsaved input is left. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        destructive
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
