import { randomUUID } from 'node:crypto';

import type { Notice } from '@/domain/notice';
import { noticesOfChange, remindersOf } from '@/domain/ride-rules/news';
import * as logger from 'firebase-functions/logger';

import { finishAll } from '../finish-all';
import type { RideContext } from '../rides/change-ride';
import { readRide } from '../rides/read-ride';
import type { RideChange } from '../rides/ride-documents';
import { sendAlertNotices } from '../search/alert-notices';
import { trySms } from '../sms/try-sms';
import { loadUsers } from '../users/load-users';
import { wordsIn } from '../words';
import { sendNotices } from './send-notices';

type Announcement = (context: RideContext, change: RideChange) => Promise<void>;

const tellRiders: Announcement = async ({ server, user, now }, { before, after }) => {
  if (!before) return;
  const occasion = { changeId: randomUUID(), actorId: user?.id ?? null, now };
  await sendNotices(server, noticesOfChange(before, after, occasion));
};

function without(reminders: Notice[], others: Notice[]): Notice[] {
  return reminders.filter(({ userId }) => !others.some((other) => other.userId === userId));
}

/** A reminder is written whatever Settings say today. The phone applies the choice, which can change before it is due. */
const updateReminders: Announcement = async ({ server, now }, { before, after }) => {
  const had = before ? remindersOf(before.ride) : [];
  const has = remindersOf(after.ride);
  const added = without(has, had).filter((reminder) => reminder.dueAt > now);
  await finishAll(added.map((reminder) => server.push.schedule(reminder)));

  // A withdrawal or cancellation can overtake this change, and finds no reminder to take back yet.
  const due = added.length > 0 ? remindersOf(await readRide(server, after.ride.id)) : has;
  const unwanted = without([...had, ...added], due);
  await finishAll(unwanted.map((reminder) => server.push.withdraw(reminder)));
};

/** An accepted rider may be standing at the kerb with no data, so a cancellation also goes by SMS. */
const textCancellation: Announcement = async ({ server }, { before, after }) => {
  if (!before || after.ride.status !== 'cancelled') return;
  const joinerIds = before.ride.joiners.map((joiner) => joiner.riderId);
  const joiners = await loadUsers(server, joinerIds);
  await Promise.all(
    [...joiners.values()].map(({ phone, locale }) =>
      trySms(server, phone, wordsIn(locale)('notices.cancelledSms', { at: after.ride.departAt })),
    ),
  );
};

const tellSearchers: Announcement = async ({ server, now }, { before, after }) => {
  const hasOpened = after.ride.status === 'open' && before?.ride.status !== 'open';
  if (hasOpened) await sendAlertNotices(server, after, now);
};

/** Runs after the commit. The change stands whatever happens here, so a failure is logged and not passed to the caller. */
export const announceChange: Announcement = async (context, change) => {
  await Promise.all(
    [tellRiders, updateReminders, textCancellation, tellSearchers].map((announce) =>
      announce(context, change).catch((error: unknown) =>
        logger.error(`Could not announce a change to ride ${change.after.ride.id}`, error),
      ),
    ),
  );
};
