import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignOut } from '@/hooks/use-sign-out';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOutConfirm')}
      destructive
      progress={signOut}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}
