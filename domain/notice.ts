import type { Stretch } from './point';
import type { Instant } from './time';
import type { NotificationChoices } from './user';

/** Each kind of notice, and the switch in Settings that it obeys. */
export const NOTICE_CHOICE = {
  seat_requested: 'rides',
  seat_accepted: 'rides',
  seat_declined: 'rides',
  seat_withdrawn: 'rides',
  fare_raised: 'rides',
  share_changed: 'rides',
  ride_started: 'rides',
  ride_cancelled: 'rides',
  share_paid: 'rides',
  payment_not_received: 'rides',
  ride_appeared: 'rides',
  reminder: 'reminders',
  selfie_verified: 'account',
  selfie_rejected: 'account',
} as const satisfies Record<string, keyof NotificationChoices>;

export type NoticeKind = keyof typeof NOTICE_CHOICE;

/**
 * A notice holds facts and no words: the phone writes it in the reader's language.
 * It names nobody, so a deleted account leaves nothing in other people's inboxes.
 */
export type Notice = {
  id: string;
  userId: string;
  kind: NoticeKind;
  /** The ride that it opens; null for a notice about the account. */
  ride: { id: string; departAt: Instant } | null;
  /** The share or fare that it is about, in taka. */
  amount: number | null;
  /** For `ride_appeared`: the reader's own pickup and drop, ready for a request. */
  stretch: Stretch | null;
  /** When to show it. Only a reminder is written ahead of this. */
  dueAt: Instant;
  isRead: boolean;
};

/** A reader gets one notice of a kind about a ride, or one for each `occasion` where that is given. */
export function rideNotice(
  ride: { id: string; departAt: Instant },
  facts: Pick<Notice, 'userId' | 'kind' | 'dueAt'> & Partial<Pick<Notice, 'amount' | 'stretch'>>,
  occasion = 'once',
): Notice {
  return {
    id: `${ride.id}-${facts.kind}-${occasion}`,
    ride: { id: ride.id, departAt: ride.departAt },
    amount: null,
    stretch: null,
    isRead: false,
    ...facts,
  };
}

/** A reader gets one notice of the verdict on each selfie. */
export function accountNotice(
  userId: string,
  kind: 'selfie_verified' | 'selfie_rejected',
  selfieVersion: number,
  now: Instant,
): Notice {
  return {
    id: `${kind}-${selfieVersion}`,
    userId,
    kind,
    ride: null,
    amount: null,
    stretch: null,
    dueAt: now,
    isRead: false,
  };
}

export function isWanted(notice: Notice, choices: NotificationChoices): boolean {
  return choices[NOTICE_CHOICE[notice.kind]];
}
