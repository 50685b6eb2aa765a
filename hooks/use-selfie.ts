import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { REFUSALS_BEFORE_OPERATOR } from '@/domain/selfie';
import { recoverShot, type Shot, takeShot, uploadShot } from '@/services/selfie';
import { stored } from '@/services/storage';

import { useUser } from './use-profile';
import { useStored } from './use-stored';

export type SelfieTaking = {
  /** The photo that is waiting to be sent or retaken. */
  shot: Shot | null;
  mayAskOperator: boolean;
  isTaking: boolean;
  isSending: boolean;
  error: Error | null;
  take: () => void;
  send: (shot: Shot) => void;
};

export function useSelfie(onSent?: () => void): SelfieTaking {
  const [shot, setShot] = useState<Shot | null>(null);
  // Stored, or a phone that is killed under the camera every time would never count to three.
  const [refusals, updateRefusals] = useStored(
    stored('account', useUser().id, 'selfie-refusals', 0),
  );

  const upload = useMutation({ mutationFn: uploadShot, onSuccess: () => setShot(null) });

  const { mutate: capture, ...camera } = useMutation({
    mutationFn: (getShot: () => Promise<Shot | null>) => getShot(),
    async onSuccess(taken) {
      if (!taken) return;
      if (taken.fault) await updateRefusals((count) => count + 1);
      upload.reset();
      setShot(taken);
    },
  });
  useEffect(() => capture(recoverShot), [capture]);

  return {
    shot,
    mayAskOperator: refusals >= REFUSALS_BEFORE_OPERATOR,
    isTaking: camera.isPending,
    isSending: upload.isPending,
    error: camera.error ?? upload.error,
    take: () => capture(takeShot),
    send(chosen) {
      camera.reset();
      upload.mutate(chosen, { onSuccess: onSent });
    },
  };
}
