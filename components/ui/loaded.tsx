import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/use-error-text';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Loadable } from '@/hooks/use-live';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { ErrorBanner } from './error-banner';
import { Spinner } from './spinner';
import { UpdatingMark } from './updating-mark';

/** The loading, offline, error and stale states of some data. Draws nothing once it is fresh. */
export function LoadState({ of }: { of: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reason = useErrorText(of.error);
  const retry = { label: t('common.retry'), onPress: of.retry };

  if (of.data !== undefined) {
    if (of.error) return <ErrorBanner error={of.error} action={retry} />;
    return of.isStale && <UpdatingMark />;
  }
  if (isOnline && reason === null) return <Spinner />;

  const title = isOnline ? t('common.loadFailed') : t('common.offlineTitle');
  const hint = isOnline && reason !== null ? reason : t('common.offlineHint');
  return (
    <EmptyState
      icon={isOnline ? 'alert' : 'cloud-offline'}
      tone="waiting"
      title={title}
      hint={hint}
    >
      <Button kind="secondary" {...retry} />
    </EmptyState>
  );
}

type Props<T> = { of: Loadable<T>; children: (data: T) => ReactNode };

/** Draws its children once there is data, under whatever LoadState has to say. */
export function Loaded<T>({ of, children }: Props<T>): ReactNode {
  return (
    <>
      <LoadState of={of} />
      {of.data !== undefined && children(of.data)}
    </>
  );
}
