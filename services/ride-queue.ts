import { POST_RIDE } from '@/domain/calls/rides';
import { isRefusal, type RefusalReason, toRefusal } from '@/domain/refusal';
import type { RideOffer } from '@/domain/ride-offer';
import type { Instant } from '@/domain/time';

import { callServer } from './call-server';
import { parts } from './parts';
import { stored, type Stored } from './storage';

/** A post that the server has not taken yet. One that it refused stays, with the reason, until the host lets it go. */
export type QueuedRide = {
  rideId: string;
  offer: RideOffer;
  queuedAt: Instant;
  refusal: RefusalReason | null;
};

export type PostAnswer = 'posted' | 'unanswered' | RefusalReason;

export function rideQueue(userId: string): Stored<QueuedRide[]> {
  return stored('outbox', userId, 'rides', []);
}

export async function sendQueuedRide(userId: string, entry: QueuedRide): Promise<PostAnswer> {
  const { auth } = parts().firebase;
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) return 'unanswered';

  const { rideId, offer, queuedAt } = entry;
  try {
    await callServer(POST_RIDE, { rideId, offer, waitedMs: Math.max(0, Date.now() - queuedAt) });
    return 'posted';
  } catch (error) {
    // None of these is a verdict on the ride. A token that could not be renewed arrives as `signed_out`.
    const isUnanswered = isRefusal(error, 'unreachable', 'unexpected', 'signed_out');
    return isUnanswered ? 'unanswered' : toRefusal(error).reason;
  }
}
