import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import type { SeatStatus } from '@/domain/ride';
import type { Outlook } from '@/domain/ride-outlook';
import { formatTaka } from '@/utils/format';

type Props = { outlook: Outlook; status: SeatStatus | undefined; children: ReactNode };

/** A joiner's own stops and share, with the most that it could become. */
export function ShareCard({ outlook, status, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="accent">
      <Row>
        <Column fills>
          <Timeline stops={[outlook.pickup, outlook.drop]} />
        </Column>
        <Column gap="none">
          <Text type="caption" tone="muted" centred>
            {t('settle.yourShare')}
          </Text>
          <Text type="title" tone="accent" centred>
            {formatTaka(t, outlook.share)}
          </Text>
        </Column>
      </Row>
      {status !== 'dropped' && (
        <Text type="caption" tone="muted">
          {t('joining.atMost', { amount: outlook.atMost })}
        </Text>
      )}
      {status === 'requested' && <Text tone="waiting">{t('joining.waiting')}</Text>}
      {children}
    </Card>
  );
}
