import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import type { Loadable } from '@/hooks/use-live';

/** Shown between signing in and the profile's first arrival on this phone. */
export function ProfileLoading({ profile }: { profile: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <LoadState of={profile} />
    </Screen>
  );
}
