import { randomUUID } from 'node:crypto';

import { CREATE_TRIP_LINK, RAISE_SOS } from '@/domain/calls/safety';
import { paths } from '@/domain/paths';
import type { SosEvent } from '@/domain/sos';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';
import { listOf } from '@/functions/src/snapshots';
import type { z } from 'zod';

import { callAs } from './call-as';
import { db } from '../functions/dev-server';

/** An SOS held at `now`, at Gulshan 1. */
export function raiseSos(
  rideId: string,
  rider: User,
  details: Partial<z.input<typeof RAISE_SOS.request>> = {},
  now: Instant = Date.now(),
): Promise<SosEvent> {
  const fix = { lat: 23.78102, lng: 90.41651, at: now };
  const usual = { id: randomUUID(), rideId, fix, createdAt: now, sentAt: now, isSafe: false };
  return callAs(rider, RAISE_SOS, { ...usual, ...details }, now);
}

export async function storedSosEvents(): Promise<SosEvent[]> {
  return listOf(await db.collection(paths.sosEvents).orderBy('createdAt').get());
}

/** The address of a new link to the rider's trip. */
export async function shareTrip(rideId: string, rider: User, now?: Instant): Promise<string> {
  return (await callAs(rider, CREATE_TRIP_LINK, { rideId }, now)).url;
}
