import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlowPage } from '@/components/flow/flow-page';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { PermissionDenied } from '@/components/ui/permission-denied';
import { isRefusal } from '@/domain/refusal';
import { useUser } from '@/hooks/use-profile';
import { useSelfie } from '@/hooks/use-selfie';

import { SelfieButtons } from './selfie-buttons';
import { SelfiePreview } from './selfie-preview';
import { VerificationBanner } from './verification-banner';

type Props = { isSignUp?: boolean; onBack: () => void; onDone: () => void };

/** Sign-up moves on as soon as the selfie is sent. Opened on its own, the page stays to show the verdict. */
export function SelfiePage({ isSignUp, onBack, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { selfieUrl, verification, standing } = useUser();
  const selfie = useSelfie(isSignUp ? onDone : undefined);

  const isSuspended = standing === 'suspended';
  const hasStatus = selfieUrl !== null || isSuspended;
  const mayTake = verification !== 'verified' && !isSuspended;
  const mayLeave = hasStatus && verification !== 'rejected' && selfie.shot === null;
  const isDenied = isRefusal(selfie.error, 'camera_denied');

  return (
    <FlowPage
      step={isSignUp ? 'selfie' : undefined}
      question={t(selfieUrl === null ? 'selfie.question' : 'selfie.newQuestion')}
      reason={t('selfie.reason')}
      onBack={onBack}
      footer={
        <>
          {!isDenied && <ErrorBanner error={selfie.error} />}
          {mayTake && <SelfieButtons selfie={selfie} isOptional={mayLeave || isDenied} />}
          {mayLeave && (
            <Button label={t(isSignUp ? 'common.continue' : 'common.done')} onPress={onDone} />
          )}
        </>
      }
    >
      {hasStatus && selfie.shot === null && <VerificationBanner />}
      {isDenied ? (
        <PermissionDenied
          icon="camera"
          title={t('selfie.cameraDenied')}
          reason={t('refusals.camera_denied')}
        />
      ) : (
        mayTake && <SelfiePreview selfie={selfie} />
      )}
    </FlowPage>
  );
}
