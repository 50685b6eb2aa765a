import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SideBySide } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import type { SelfieTaking } from '@/hooks/use-selfie';

type Props = {
  selfie: SelfieTaking;
  /** True when a selfie already waits on the server. */
  isRetake: boolean;
  /** True when the page's main button is another one. */
  isOptional: boolean;
};

export function SelfieButtons({ selfie, isRetake, isOptional }: Props): ReactNode {
  const { t } = useTranslation();
  const { shot } = selfie;
  const maySend = shot !== null && (shot.fault === null || selfie.mayAskOperator);

  return (
    <SideBySide>
      <Button
        kind={maySend || isOptional ? 'secondary' : 'primary'}
        label={t(shot || isRetake ? 'selfie.retake' : 'selfie.take')}
        busy={selfie.isTaking}
        disabled={selfie.isSending}
        onPress={selfie.take}
      />
      {maySend && (
        <Button
          label={t(shot.fault ? 'selfie.sendToOperator' : 'selfie.send')}
          busy={selfie.isSending}
          disabled={selfie.isTaking}
          onPress={() => selfie.send(shot)}
        />
      )}
    </SideBySide>
  );
}
