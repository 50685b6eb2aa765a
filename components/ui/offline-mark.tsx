import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';

import { Badge } from './badge';

export function OfflineMark(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Badge tone="waiting" icon="cloud-offline" label={t('common.offline')} />;
}
