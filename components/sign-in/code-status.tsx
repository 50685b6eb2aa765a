import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { isRefusal } from '@/domain/refusal';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorText } from '@/hooks/use-error-text';
import type { CodeEntry } from '@/hooks/use-sign-in';

/** How the last guess or resend went. */
export function CodeStatus({ entry }: { entry: CodeEntry }): ReactNode {
  const { t } = useTranslation();
  const { error } = entry;
  const message = useErrorText(error);
  useAnnouncement(message);

  if (entry.wasLocked && (error === null || isRefusal(error, 'code_locked'))) {
    return <Banner tone="info" icon="lock-open" message={t('signIn.unlocked')} />;
  }
  if (message !== null) {
    const tone = isRefusal(error, 'code_wrong') ? 'waiting' : 'bad';
    return <Banner tone={tone} icon="alert-circle" message={message} />;
  }
  return entry.wasResent && <Banner tone="good" icon="chatbox" message={t('signIn.resent')} />;
}
