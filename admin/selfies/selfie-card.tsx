import { type ReactNode, useState } from 'react';

import { DECIDE_SELFIE } from '@/domain/calls/console';
import type { QueuedSelfie } from '@/domain/console';
import type { Rejection } from '@/domain/user';

import { RejectionForm } from './rejection-form';
import { useChange } from '../hooks/use-change';
import { useWords } from '../hooks/use-words';
import { Badge } from '../ui/badge';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { PhoneLink } from '../ui/phone-link';

export function SelfieCard({ selfie }: { selfie: QueuedSelfie }): ReactNode {
  const { t } = useWords();
  const decision = useChange(DECIDE_SELFIE);
  const [isRejecting, setIsRejecting] = useState(false);
  const name = selfie.name || t('console:shell.unnamed');

  function decide(rejection: Rejection | null): void {
    decision.mutate({ userId: selfie.id, version: selfie.version, rejection });
  }

  return (
    <article className="card stack" aria-label={name}>
      <img
        className="selfie"
        src={`data:image/jpeg;base64,${selfie.jpegBase64}`}
        alt={t('console:selfies.photo', { name })}
      />
      <div>
        <div className="spread">
          <h2>{name}</h2>
          <PhoneLink phone={selfie.phone} />
        </div>
        <div className="spread">
          <p className="muted">{t('units.dateAndTime', { at: selfie.uploadedAt })}</p>
          <Badge tone="waiting">{t(`console:selfies.checks.${selfie.check}`)}</Badge>
        </div>
      </div>
      {isRejecting ? (
        <RejectionForm
          busy={decision.isPending}
          onReject={decide}
          onCancel={() => setIsRejecting(false)}
        />
      ) : (
        <div className="actions">
          <Button
            kind="destructive"
            disabled={decision.isPending}
            onClick={() => setIsRejecting(true)}
          >
            {t('console:selfies.reject')}
          </Button>
          <Button busy={decision.isPending} onClick={() => decide(null)}>
            {t('console:selfies.approve')}
          </Button>
        </div>
      )}
      <ErrorBanner error={decision.error} />
    </article>
  );
}
