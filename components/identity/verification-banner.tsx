import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type NextStep } from '@/components/ui/banner';
import { useUser } from '@/hooks/use-profile';

/** Where the user's verification stands. `retake` is offered after a rejection. */
export function VerificationBanner({ retake }: { retake?: NextStep }): ReactNode {
  const { t } = useTranslation();
  const { standing, verification, rejection } = useUser();

  switch (standing === 'suspended' ? standing : verification) {
    case 'suspended':
      return (
        <Banner
          tone="bad"
          icon="ban"
          title={t('verification.suspendedTitle')}
          message={t('verification.suspendedMessage')}
        />
      );
    case 'verified':
      return (
        <Banner
          tone="good"
          icon="shield-checkmark"
          title={t('verification.verifiedTitle')}
          message={t('verification.meaning')}
        />
      );
    case 'pending':
      return (
        <Banner
          tone="waiting"
          icon="hourglass"
          title={t('verification.pendingTitle')}
          message={t('verification.pendingMessage')}
        />
      );
    case 'rejected': {
      const reason = rejection
        ? `${t(`verification.reasons.${rejection.reason}`)}\n${rejection.note}`.trim()
        : t('refusals.not_verified');
      return (
        <Banner
          tone="bad"
          icon="camera"
          title={t('verification.rejectedTitle')}
          message={reason}
          action={retake}
        />
      );
    }
  }
}
