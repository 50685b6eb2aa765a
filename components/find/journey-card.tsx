import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WomenOnlyBadge } from '@/components/ride/ride-badges';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Timeline } from '@/components/ui/timeline';
import type { Journey } from '@/domain/search/journey';
import { useNow } from '@/hooks/use-now';
import { formatWindow } from '@/utils/format';

type Props = { journey: Journey; action: ReactNode };

export function JourneyCard({ journey, action }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { pickup, drop, window, womenOnly } = journey;

  return (
    <Card>
      <Row>
        <Column fills>
          <Timeline stops={[pickup, drop]} />
        </Column>
        {action}
      </Row>
      <Row wraps>
        <Badge
          tone="accent"
          icon="time"
          label={window ? formatWindow(t, window, now) : t('plan.now')}
        />
        {womenOnly && <WomenOnlyBadge />}
      </Row>
    </Card>
  );
}
