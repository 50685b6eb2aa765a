import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/use-profile';

import { VerificationBanner } from './verification-banner';

/** Why the user cannot ride yet, and the way forward. Draws nothing for someone verified and active. */
export function VerificationNotice(): ReactNode {
  const { t } = useTranslation();
  const { verification, standing } = useUser();
  if (verification === 'verified' && standing === 'active') return null;

  const retake = { label: t('verification.newSelfie'), onPress: () => router.push('/new-selfie') };
  return <VerificationBanner retake={retake} />;
}
