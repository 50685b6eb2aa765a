import type { ReactNode } from 'react';

import { ChatButton } from '@/components/chat/chat-button';
import { SosButton } from '@/components/safety/sos-button';
import type { Ride, Seat } from '@/domain/ride';
import { canRaiseSos } from '@/domain/ride-rules/allowed';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/hooks/use-profile';

/** Chat and SOS, for whoever may use them. */
export function RideHeaderActions({ ride, seat }: { ride: Ride; seat: Seat | null }): ReactNode {
  const { id } = useUser();
  const now = useNow();
  return (
    <>
      {ride.memberIds.includes(id) && ride.joiners.length > 0 && <ChatButton rideId={ride.id} />}
      {canRaiseSos(ride, seat, id, now) && <SosButton rideId={ride.id} />}
    </>
  );
}
