import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { Refusal } from '@/domain/refusal';
import type { RideOffer } from '@/domain/ride-offer';
import { SECOND_MS } from '@/domain/time';
import { newId } from '@/services/ids';
import { type PostAnswer, type QueuedRide, rideQueue, sendQueuedRide } from '@/services/ride-queue';
import { within } from '@/utils/within';

import type { Mutation } from './use-call';
import { useIsOnline } from './use-is-online';
import { useUser } from './use-profile';
import { useStored } from './use-stored';

export type { QueuedRide };

const RESEND_MS = 10 * SECOND_MS;
/** How long the form waits for the server before it leaves the ride waiting on Home. */
const PATIENCE_MS = 8 * SECOND_MS;

type RideQueue = {
  entries: QueuedRide[];
  /** An entry takes the place of any with the same id. */
  add: (entries: QueuedRide[], replacedId?: string) => Promise<void>;
  discard: (rideId: string) => Promise<void>;
  /** Sending is a query, so that the form and the background sender share one call. */
  sending: (entry: QueuedRide) => { queryKey: string[]; queryFn: () => Promise<PostAnswer> };
};

export function useRideQueue(): RideQueue {
  const { id: userId } = useUser();
  const [entries, update] = useStored(rideQueue(userId));

  const add: RideQueue['add'] = (added, replacedId) => {
    const goneIds = [replacedId, ...added.map(({ rideId }) => rideId)];
    return update((queue) => [
      ...queue.filter(({ rideId }) => !goneIds.includes(rideId)),
      ...added,
    ]);
  };
  const discard: RideQueue['discard'] = (rideId) => add([], rideId);

  const send = async (entry: QueuedRide): Promise<PostAnswer> => {
    const answer = await sendQueuedRide(userId, entry);
    if (answer === 'posted') await discard(entry.rideId);
    else if (answer !== 'unanswered') {
      await update((queue) =>
        queue.map((other) =>
          other.rideId === entry.rideId ? { ...other, refusal: answer } : other,
        ),
      );
    }
    return answer;
  };

  return {
    entries,
    add,
    discard,
    sending: (entry) => ({ queryKey: ['post', entry.rideId], queryFn: () => send(entry) }),
  };
}

/** Sends the oldest waiting post whenever there is a connection, until the server answers. */
export function useRideQueueSender(): void {
  const { entries, sending } = useRideQueue();
  const next = entries.find((entry) => entry.refusal === null);
  useQuery<PostAnswer>({
    ...(next ? sending(next) : { queryKey: ['post'], queryFn: skipToken }),
    enabled: useIsOnline(),
    refetchInterval: RESEND_MS,
  });
}

/** Every post goes through the queue. The result is the ride's id, or null when the rides are left to wait on Home. */
export function usePostRides(replacedId?: string): Mutation<RideOffer[], string | null> {
  const queryClient = useQueryClient();
  const queue = useRideQueue();

  // The ids belong to the form, so that two taps on a slow phone post each ride once.
  const rideIds = useRef<string[]>([]);
  const idOf = (index: number): string => (rideIds.current[index] ??= newId());

  const post = useMutation({
    async mutationFn(offers: RideOffer[]) {
      const queuedAt = Date.now();
      const added = offers.map((offer, index) => ({
        rideId: idOf(index),
        offer,
        queuedAt,
        refusal: null,
      }));
      await queue.add(added, replacedId);
      if (added.length > 1) return null;

      const [entry] = added;
      const answer = await within(PATIENCE_MS, queryClient.fetchQuery(queue.sending(entry)));
      if (answer === 'posted') return entry.rideId;
      if (answer === null || answer === 'unanswered') return null;
      throw new Refusal(answer);
    },
  });

  // An open form holds a refused ride and shows the reason. If the host has left it, Home does.
  const takeBack = useEffectEvent(() => queue.discard(idOf(0)));
  useEffect(() => {
    if (post.error instanceof Refusal) void takeBack();
  }, [post.error]);

  return post;
}
