import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { ErrorBanner } from './error-banner';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The action that confirming starts, for its spinner and its error. */
  progress?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet(props: Props): ReactNode {
  const { title, message, confirmLabel, destructive, progress, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={progress?.error ?? null} />
      <Button
        label={confirmLabel}
        kind={destructive ? 'destructive' : 'primary'}
        busy={progress?.isPending}
        onPress={onConfirm}
      />
      <Button kind="link" label={t('common.notNow')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text tone="muted">{message}</Text>
      {props.children}
    </Sheet>
  );
}
