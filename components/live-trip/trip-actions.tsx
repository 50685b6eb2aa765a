import type { ReactNode } from 'react';

import { EndRideButton } from '@/components/ride/end-ride-button';
import { SosButton } from '@/components/safety/sos-button';
import { SideBySide } from '@/components/ui/boxes';
import type { Ride } from '@/domain/ride';
import { useUser } from '@/hooks/use-profile';

import { DropButton } from './drop-button';
import { ShareTripButton } from './share-trip';

/** None of these needs the phone's location. */
export function TripActions({ ride }: { ride: Ride }): ReactNode {
  const isHost = ride.hostId === useUser().id;
  return (
    <>
      <SideBySide>
        <ShareTripButton rideId={ride.id} />
        {isHost ? <EndRideButton ride={ride} /> : <DropButton rideId={ride.id} />}
      </SideBySide>
      <SosButton large rideId={ride.id} />
    </>
  );
}
