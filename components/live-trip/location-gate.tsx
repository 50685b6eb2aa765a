import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { PermissionDenied } from '@/components/ui/permission-denied';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useLocationAccess } from '@/hooks/use-location-access';

/** Stands in for the map until the rider has read what is sent, and allowed it. */
export function LocationGate(): ReactNode {
  const { t } = useTranslation();
  const { status, agree } = useLocationAccess();

  if (status === undefined) return <Spinner />;
  if (status === 'denied') {
    return (
      <PermissionDenied
        icon="location"
        title={t('liveTrip.deniedTitle')}
        reason={t('liveTrip.deniedReason')}
      />
    );
  }
  return (
    <Card tone="accent">
      <Row gap="wide" wraps>
        <IconTile icon="location" />
        <Text type="header" role="heading">
          {t('liveTrip.disclosureTitle')}
        </Text>
      </Row>
      <Text>{t('liveTrip.disclosure')}</Text>
      <ErrorBanner error={agree.error} />
      <Button label={t('liveTrip.agree')} busy={agree.isPending} onPress={agree.mutate} />
    </Card>
  );
}
