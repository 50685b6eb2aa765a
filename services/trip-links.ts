import { Share } from 'react-native';

import type { TripLink } from '@/domain/calls/safety';

import { type Stored, stored } from './storage';

/** The server keeps only a hash, so the phone remembers its latest link in order to share it again. */
export function keptTripLink(userId: string): Stored<(TripLink & { rideId: string }) | null> {
  return stored('account', userId, 'trip-link', null);
}

export async function openShareSheet(message: string): Promise<void> {
  await Share.share({ message });
}
