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
  /** For `ride_appeared`: the alert that matched, which holds the reader's pickup and drop. */
  alertId: string | null;
  /** When to show it. Only a reminder is written ahead of this. */
  dueAt: Instant;
  isRead: boolean;
};
