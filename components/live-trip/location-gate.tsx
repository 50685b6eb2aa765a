import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/boxes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconTile } from '@/components/ui/icon-tile';
import { PermissionDenied } from '@/components/ui/permission-denied';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Mutation } from '@/hooks/use-call';
import { useLocationAccess } from '@/hooks/use-location-access';

type RequestProps = { title: string; reason: string; label: string; action: Mutation };

function Request({ title, reason, label, action }: RequestProps): ReactNode {
  return (
    <Card tone="accent">
      <Row gap="wide">
        <IconTile icon="location" />
        <Column fills>
          <Text type="header" role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <Text>{reason}</Text>
      <ErrorBanner error={action.error} />
      <Button label={label} busy={action.isPending} onPress={action.mutate} />
    </Card>
  );
}

/** Stands in for the map until the rider has read what is sent, allowed it, and has location on. */
export function LocationGate(): ReactNode {
  const { t } = useTranslation();
  const { status, agree, switchOn } = useLocationAccess();

  if (status === undefined) return <Spinner />;
  // After a first "Don't allow", Android lets the app ask once more, which it does on the next visit.
  const hasJustRefused = status === 'unasked' && agree.isSuccess;
  if (status === 'denied' || hasJustRefused) {
    return (
      <PermissionDenied
        icon="location"
        title={t('liveTrip.deniedTitle')}
        reason={t('liveTrip.deniedReason')}
      />
    );
  }
  if (status === 'switchedOff') {
    return (
      <Request
        title={t('liveTrip.offTitle')}
        reason={t('liveTrip.deniedReason')}
        label={t('liveTrip.switchOn')}
        action={switchOn}
      />
    );
  }
  return (
    <Request
      title={t('liveTrip.disclosureTitle')}
      reason={t('liveTrip.disclosure')}
      label={t('liveTrip.agree')}
      action={agree}
    />
  );
}
