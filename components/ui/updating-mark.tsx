import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { COLOR } from '@/constants/palette';
import { useHasLasted } from '@/hooks/use-has-lasted';
import { useIsOnline } from '@/hooks/use-is-online';

import { Row } from './boxes';
import { Text } from './text';

/** A listener that answers sooner than this is not worth moving the page for. */
const SLOW_MS = 700;

/** Mounted while what is on screen is the last known value and not yet the server's. */
export function UpdatingMark(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!useHasLasted(SLOW_MS)) return null;

  return (
    <Row>
      {isOnline && <ActivityIndicator color={COLOR.muted} />}
      <Text type="caption" tone="muted">
        {isOnline ? t('common.updating') : t('common.lastKnown')}
      </Text>
    </Row>
  );
}
