import { MARK_SAFE } from '@/domain/calls/safety';
import { Refusal } from '@/domain/refusal';
import { overallStatus, type SosEvent } from '@/domain/sos';

import { defineAction } from '../action';
import { dataOf } from '../snapshots';
import { wordsIn } from '../words';
import { loadSosEvents, sosEventRef } from './sos-events';
import { textContacts, withStatus } from './text-contacts';

export const markSafe = defineAction(MARK_SAFE, async ({ request, ...sender }) => {
  const { server, user, now } = sender;
  const ref = sosEventRef(server, request.id);
  const event = await server.db.runTransaction(async (tx) => {
    const stored = dataOf<SosEvent>(await tx.get(ref));
    if (stored?.riderId !== user.id) throw new Refusal('not_allowed');
    if (stored.safeAt === null) tx.update(ref, { safeAt: now });
    return stored;
  });
  if (event.safeAt !== null) return event;

  const events = await loadSosEvents(server, event.rideId, user.id);
  const alsoOver = events.filter(
    (other) => other.safeAt === null && other.createdAt <= event.createdAt,
  );
  await Promise.all(alsoOver.map(({ id }) => sosEventRef(server, id).update({ safeAt: now })));
  // An "I'm safe" that was held up on the way must not call off a newer SOS.
  if (events.some((other) => other.createdAt > event.createdAt)) return { ...event, safeAt: now };

  const text = wordsIn(user.locale)('safetySms.safe', { name: user.name });
  const results = await textContacts(sender, 'safe', withStatus(event.contacts, null), text);
  const safeSmsStatus = overallStatus(results);
  await ref.update({ safeSmsStatus });
  return { ...event, safeAt: now, safeSmsStatus };
});
