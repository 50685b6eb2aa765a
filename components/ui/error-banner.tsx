import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useErrorText } from '@/hooks/use-error-text';

import { Banner, type NextStep } from './banner';

type Props = { error: Error | null; action?: NextStep };

/** Why an action failed, in the reader's language. Draws nothing while there is no error. */
export function ErrorBanner({ error, action }: Props): ReactNode {
  const message = useErrorText(error);
  useAnnouncement(message);
  if (message === null) return null;
  return <Banner tone="bad" icon="alert-circle" message={message} action={action} />;
}
