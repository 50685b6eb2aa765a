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

  const page = {
    step: isSignUp ? ('selfie' as const) : undefined,
    question: t(selfieUrl === null ? 'selfie.question' : 'selfie.newQuestion'),
    reason: t('selfie.reason'),
    onBack,
  };
  const wayOn = <Button label={t(isSignUp ? 'common.continue' : 'common.done')} onPress={onDone} />;

  // The profile decides, as the verdict can arrive while the upload's own reply is late or lost.
  if (verification === 'verified' || standing === 'suspended') {
    return (
      <FlowPage {...page} footer={wayOn}>
        <VerificationBanner />
      </FlowPage>
    );
  }

  const showsStatus = selfieUrl !== null && selfie.shot === null;
  const mayLeave = showsStatus && verification === 'pending';
  const isDenied = isRefusal(selfie.error, 'camera_denied');

  return (
    <FlowPage
      {...page}
      footer={
        <>
          {!isDenied && <ErrorBanner error={selfie.error} />}
          <SelfieButtons selfie={selfie} isRetake={mayLeave} isOptional={mayLeave || isDenied} />
          {mayLeave && wayOn}
        </>
      }
    >
      {showsStatus && <VerificationBanner />}
      {isDenied ? (
        <PermissionDenied
          icon="camera"
          title={t('selfie.cameraDenied')}
          reason={t('refusals.camera_denied')}
        />
      ) : (
        !mayLeave && <SelfiePreview selfie={selfie} />
      )}
    </FlowPage>
  );
}
