import type { RefusalReason } from '@/domain/refusal';
import { whyNotRide } from '@/domain/ride-rules/allowed';

import { useContacts } from './use-contacts';
import { useUser } from './use-profile';

/** What the user must do before posting or joining. While the contacts are unknown, the server is left to say. */
export function useRideBlocker(): RefusalReason | null {
  return whyNotRide(useUser(), useContacts().data?.length !== 0);
}
