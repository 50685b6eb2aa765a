import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/boxes';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { RiderCard } from '@/domain/user';
import { formatName } from '@/utils/format';

type Props = { rider: RiderCard; caption?: string; children?: ReactNode };

/** Only verified people can post or join, so everyone shown here carries the badge. */
export function RiderLine({ rider, caption, children }: Props): ReactNode {
  const { t } = useTranslation();
  const rating =
    rider.ratingCount === 0
      ? t('ride.unrated')
      : t('ride.rating', {
          stars: Math.round(rider.ratingAvg * 10) / 10,
          ratings: rider.ratingCount,
        });

  return (
    <Row gap="wide">
      <Avatar name={rider.name} />
      <Column gap="none" fills>
        <Text type="strong">
          {formatName(t, rider.name)}
          {caption !== undefined && <Text tone="muted"> · {caption}</Text>}
        </Text>
        {rider.name !== null && (
          <Row gap="tight" wraps>
            <Icon name="shield-checkmark" tone="good" size={13} />
            <Text type="caption" tone="good">
              {t('ride.verified')}
            </Text>
            <Text type="caption" tone={rider.ratingCount === 0 ? 'muted' : 'waiting'}>
              {rating}
            </Text>
          </Row>
        )}
      </Column>
      {children}
    </Row>
  );
}
