import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationNotice } from '@/components/identity/verification-notice';
import { Banner } from '@/components/ui/banner';
import type { RefusalReason } from '@/domain/refusal';

/** What stands between the user and a ride, with the way to put it right. */
export function RideBlocker({ reason }: { reason: RefusalReason }): ReactNode {
  const { t } = useTranslation();
  if (reason !== 'contact_needed') return <VerificationNotice />;
  return (
    <Banner
      tone="waiting"
      icon="people"
      message={t('refusals.contact_needed')}
      action={{ label: t('plan.addContact'), onPress: () => router.navigate('/contacts') }}
    />
  );
}
