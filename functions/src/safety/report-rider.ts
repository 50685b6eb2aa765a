import { REPORT_RIDER } from '@/domain/calls/safety';
import type { Message } from '@/domain/message';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import type { Report } from '@/domain/report';

import { defineAction } from '../action';
import { spendDailyAllowance } from '../rate-limit';
import type { Server } from '../server';
import { dataOf } from '../snapshots';
import { casePeople } from './case-people';
import { readRidePart } from './ride-part';

const REPORTS_A_DAY = 20;

/** A request counts, and so does a seat given up: leaving must not be a way out of a report. */
async function requireOnRide(server: Server, rideId: string, userId: string): Promise<void> {
  const { ride, seat } = await readRidePart(server, rideId, userId);
  if (ride.hostId !== userId && !seat) throw new Refusal('not_on_ride');
}

/** Null if the message has since been deleted. */
async function quoteMessage(
  { db }: Server,
  messageId: string,
  rideId: string,
  senderId: string,
): Promise<string | null> {
  const message = dataOf<Message>(await db.collection(paths.messages).doc(messageId).get());
  if (!message) return null;
  if (message.rideId !== rideId || message.senderId !== senderId) throw new Refusal('bad_request');
  return message.body;
}

export const reportRider = defineAction(REPORT_RIDER, async ({ server, user, request, now }) => {
  const { id, rideId, riderId, messageId, reason, details } = request;
  if (riderId === user.id) throw new Refusal('bad_request');
  await requireOnRide(server, rideId, user.id);
  await requireOnRide(server, rideId, riderId);
  await spendDailyAllowance(server, `reports/${user.id}`, REPORTS_A_DAY, now);

  const report: Report = {
    ...(await casePeople(server, [user.id, riderId])),
    id,
    rideId,
    reporterId: user.id,
    reportedId: riderId,
    reason,
    details,
    messageBody: messageId && (await quoteMessage(server, messageId, rideId, riderId)),
    status: 'open',
    createdAt: now,
  };
  const ref = server.db.collection(paths.reports).doc(id);
  await server.db.runTransaction(async (tx) => {
    if (!(await tx.get(ref)).exists) tx.create(ref, report);
  });
});
