// This screen only shows an SOS. Holding the button raises one, so a link or the back button never can.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyFacts } from '@/components/safety/emergency-facts';
import { SafeButton } from '@/components/safety/safe-button';
import { SosButton } from '@/components/safety/sos-button';
import { SosContacts } from '@/components/safety/sos-contacts';
import { SosStatus } from '@/components/safety/sos-status';
import { Button } from '@/components/ui/button';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Screen } from '@/components/ui/screen';
import { bestFix } from '@/domain/raised-sos';
import { useRide, useRideId } from '@/hooks/use-ride';
import { useEmergencyCall, useSos } from '@/hooks/use-sos';

export default function SosScreen(): ReactNode {
  const { t } = useTranslation();
  const rideId = useRideId();
  const ride = useRide(rideId).data;
  const { sos, stage } = useSos(rideId);
  const call = useEmergencyCall();
  const isRaised = sos !== null && stage !== 'sending';

  const footer = (
    <>
      <ErrorBanner error={call.error} />
      {isRaised && !sos.isSafe && <SafeButton sos={sos} />}
      <Button kind="sos" icon="call" label={t('sos.call')} onPress={call.mutate} />
    </>
  );

  return (
    <Screen title={t('sos.title')} actions={<SosButton rideId={rideId} />} footer={footer}>
      <SosStatus sos={sos} stage={stage} />
      {ride && <EmergencyFacts ride={ride} fix={isRaised ? bestFix(sos) : undefined} />}
      <SosContacts results={sos?.isSafe ? undefined : sos?.event?.contacts} />
    </Screen>
  );
}
