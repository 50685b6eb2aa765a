import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/boxes';
import { Text } from '@/components/ui/text';
import { type Fix, isStale, PING_INTERVAL_MS } from '@/domain/ping';
import type { NextStop } from '@/domain/trip-progress';
import { ageText } from '@/domain/trip-text';
import { useHasLasted } from '@/hooks/use-has-lasted';
import { useNow } from '@/hooks/use-now';
import { formatDistance } from '@/utils/format';

const FIRST_PING_WAIT_MS = 2 * PING_INTERVAL_MS;

export function NextStopLine({ stop, awayM }: NextStop): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="none" accessible>
      <Text type="label" tone="muted">
        {t('trip.nextStop')}
      </Text>
      <Row gap="wide">
        <Column fills>
          <Text type="title" numberOfLines={2}>
            {stop.label}
          </Text>
        </Column>
        <Text type="title" tone="accent">
          {formatDistance(t, awayM)}
        </Text>
      </Row>
    </Column>
  );
}

type AgeProps = { vehicle: Fix | null; own: Fix | undefined };

/** The map may be following the host's phone, so it also says when the rider's own has gone quiet. */
export function PositionAge({ vehicle, own }: AgeProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const hasWaited = useHasLasted(FIRST_PING_WAIT_MS);
  const isOwnQuiet = hasWaited && (!own || isStale(own, now));

  return (
    <>
      <Row>
        <Badge
          icon="radio"
          tone={vehicle && !isStale(vehicle, now) ? 'good' : 'waiting'}
          label={vehicle ? ageText(t, vehicle, now) : t('trip.noPosition')}
        />
      </Row>
      {isOwnQuiet && (
        <Text type="caption" tone="waiting" aria-live="polite">
          {t('liveTrip.ownPositionStale')}
        </Text>
      )}
    </>
  );
}
