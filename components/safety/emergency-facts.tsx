import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Fix } from '@/domain/ping';
import type { Ride } from '@/domain/ride';
import { ageText, placeText, vehicleText } from '@/domain/trip-text';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import { useMeeting } from '@/hooks/use-ride';
import { formatName } from '@/utils/format';

function Fact({ icon, value, note }: { icon: IconName; value: string; note?: string }): ReactNode {
  return (
    <Row gap="wide" accessible>
      <Icon name={icon} tone="accent" />
      <Column gap="none" fills>
        <Text type="strong">{value}</Text>
        {note !== undefined && (
          <Text type="caption" tone="muted">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

type Props = {
  ride: Ride;
  /** Null if the phone found no position, and undefined if it has not looked. */
  fix: Fix | null | undefined;
};

/** What a frightened caller would otherwise have to remember. */
export function EmergencyFacts({ ride, fix }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const meeting = useMeeting(ride);

  return (
    <Card>
      <Text type="label" tone="muted" role="heading">
        {t('sos.tell999')}
      </Text>
      {fix && (
        <Fact icon="location" value={placeText(t, locale, fix)} note={ageText(t, fix, now)} />
      )}
      {fix === null && <Fact icon="location" value={t('sos.noPosition')} />}
      <Fact icon="car" value={vehicleText(t, ride.vehicleType, meeting?.plate)} />
      <Fact icon="person" value={formatName(t, ride.host.name)} note={t('trip.host')} />
    </Card>
  );
}
