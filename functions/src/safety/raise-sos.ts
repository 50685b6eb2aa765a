import { RAISE_SOS } from '@/domain/calls/safety';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Seat } from '@/domain/ride';
import { canRaiseSos } from '@/domain/ride-rules/allowed';
import { fixOf, isLate, overallStatus, type SosCase, type SosEvent } from '@/domain/sos';
import { sosText } from '@/domain/sos-text';
import { MINUTE_MS } from '@/domain/time';
import type { z } from 'zod';

import { defineAction } from '../action';
import type { Server } from '../server';
import { dataOf, listOf } from '../snapshots';
import { wordsIn } from '../words';
import { casePeople } from './case-people';
import { readRidePart, type RidePart } from './ride-part';
import { sosEventRef } from './sos-events';
import { loadContacts, type Sender, textContacts, withStatus } from './text-contacts';

/** A function runs for at most this long, so an event still without results was cut off. */
const CUT_OFF_MS = MINUTE_MS;

type Request = z.output<typeof RAISE_SOS.request>;

async function newEvent(
  { server, user, now }: Sender,
  request: Request,
  { ping }: RidePart,
): Promise<SosEvent> {
  const clockErrorMs = request.sentAt - now;
  const fix = ping && ping.at > (request.fix?.at ?? 0) ? ping : request.fix;
  return {
    id: request.id,
    rideId: request.rideId,
    riderId: user.id,
    lat: fix && fix.lat,
    lng: fix && fix.lng,
    fixAt: fix && fix.at - clockErrorMs,
    createdAt: Math.min(now, request.createdAt - clockErrorMs),
    recordedAt: now,
    smsStatus: null,
    contacts: withStatus(await loadContacts(server, user.id), null),
    safeAt: null,
    safeSmsStatus: null,
  };
}

/** Someone marked absent may be in the vehicle all the same. */
async function absentIds({ db }: Server, rideId: string): Promise<string[]> {
  const seats = await db.collection(paths.seats(rideId)).where('status', '==', 'no_show').get();
  return listOf<Seat>(seats).map(({ riderId }) => riderId);
}

async function newCase(
  server: Server,
  event: SosEvent,
  { ride, plate }: RidePart,
): Promise<SosCase> {
  const ids = [event.riderId, ...ride.memberIds, ...(await absentIds(server, ride.id))];
  return {
    ...(await casePeople(server, ids)),
    id: event.id,
    status: 'open',
    hostId: ride.hostId,
    vehicleType: ride.vehicleType,
    plate,
    notes: [],
    createdAt: event.createdAt,
  };
}

/** Returns the event that already has this id, if there is one. */
function storeOnce(server: Server, event: SosEvent, sosCase: SosCase): Promise<SosEvent | null> {
  return server.db.runTransaction(async (tx) => {
    const earlier = dataOf<SosEvent>(await tx.get(sosEventRef(server, event.id)));
    if (earlier) return earlier;
    tx.create(sosEventRef(server, event.id), event);
    tx.create(server.db.collection(paths.sosCases).doc(event.id), sosCase);
    return null;
  });
}

/** Nobody is alarmed about a danger that had passed before the server heard of it. */
async function alertContacts(sender: Sender, event: SosEvent, isSafe: boolean): Promise<SosEvent> {
  const { server, user } = sender;
  const facts = { fix: fixOf(event), at: event.createdAt, isLate: isLate(event) };
  const contacts = isSafe
    ? withStatus(event.contacts, 'failed')
    : await textContacts(sender, 'sos', event.contacts, sosText(wordsIn(user.locale), user, facts));

  const results = { contacts, smsStatus: overallStatus(contacts) };
  await sosEventRef(server, event.id).update(results);
  return { ...event, ...results };
}

export const raiseSos = defineAction(RAISE_SOS, async ({ request, ...sender }) => {
  const { server, user, now } = sender;
  const part = await readRidePart(server, request.rideId, user.id);
  const event = await newEvent(sender, request, part);
  if (!canRaiseSos(part.ride, part.seat, user.id, event.createdAt)) throw new Refusal('sos_closed');

  const earlier = await storeOnce(server, event, await newCase(server, event, part));
  if (!earlier) return alertContacts(sender, event, request.isSafe);
  if (earlier.riderId !== user.id) throw new Refusal('not_allowed');

  const wasCutOff = earlier.smsStatus === null && now - earlier.recordedAt > CUT_OFF_MS;
  return wasCutOff
    ? alertContacts(sender, { ...earlier, recordedAt: now }, request.isSafe)
    : earlier;
});
