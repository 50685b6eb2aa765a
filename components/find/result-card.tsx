import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RideBadges } from '@/components/ride/ride-badges';
import { RiderLine } from '@/components/ride/rider-line';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { SearchResult } from '@/domain/search/results';
import type { Instant } from '@/domain/time';
import { formatDistance, formatMoment, formatTaka } from '@/utils/format';

type Props = { result: SearchResult; now: Instant; onPress: () => void };

export function ResultCard({ result, now, onPress }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Tappable onPress={onPress}>
      <Card>
        <Row>
          <Column gap="none" fills>
            <Text type="header">{formatMoment(t, result.departAt, now)}</Text>
            <Text type="caption" tone="muted">
              {t('plan.between', { from: result.fromLabel, to: result.toLabel })}
            </Text>
          </Column>
          <Column gap="none">
            <Text type="title" tone="accent" centred>
              {formatTaka(t, result.share)}
            </Text>
            <Text type="caption" tone="muted" centred>
              {t('ride.atMost', { amount: result.atMost })}
            </Text>
          </Column>
        </Row>
        <RiderLine rider={result.host} />
        <RideBadges ride={result} seatsLeft={result.seatsLeft}>
          <Badge
            tone="good"
            icon="git-merge"
            label={t('find.overlap', { percent: result.overlapPercent })}
          />
          <Badge
            icon="walk"
            label={t('find.walk', { distance: formatDistance(t, result.walkM) })}
          />
        </RideBadges>
      </Card>
    </Tappable>
  );
}
