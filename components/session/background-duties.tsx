import type { ReactNode } from 'react';

import { useContacts } from '@/hooks/use-contacts';
import { useEntitlementSync } from '@/hooks/use-entitlement-sync';
import { useNoticeDelivery } from '@/hooks/use-notice-delivery';
import { useProfileLocale } from '@/hooks/use-profile-locale';
import { useRidesAhead } from '@/hooks/use-ride';
import { useRideQueueSender } from '@/hooks/use-ride-queue';
import { useSafetyDuties } from '@/hooks/use-safety-duties';
import { useSavedPlaces } from '@/hooks/use-saved-places';

/** The work that goes on behind every screen while someone is signed in. */
export function BackgroundDuties(): ReactNode {
  // The phone's copy holds what is being listened to, so these are listened to throughout.
  useContacts();
  useRidesAhead();
  useSavedPlaces();

  useProfileLocale();
  useRideQueueSender();
  useNoticeDelivery();
  useSafetyDuties();
  useEntitlementSync();
  return null;
}
