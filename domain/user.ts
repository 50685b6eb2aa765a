import type { Locale } from './locale';
import type { Instant } from './time';

export type Verification = 'pending' | 'verified' | 'rejected';

export const REJECTION_REASONS = ['no_face', 'several_faces', 'unclear', 'not_a_selfie'] as const;
export type Rejection = { reason: (typeof REJECTION_REASONS)[number]; note: string };

export const GENDERS = ['woman', 'man', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const WALLET_PROVIDERS = ['bkash', 'nagad', 'rocket'] as const;
/** `number` is written as the wallet's own app wants it: 01XXXXXXXXX, with one more digit for Rocket. */
export type Wallet = { provider: (typeof WALLET_PROVIDERS)[number]; number: string };

export type NotificationChoices = { rides: boolean; reminders: boolean; account: boolean };

/** `deleting` lasts from the request until the last personal document is gone. */
export type Standing = 'active' | 'suspended' | 'deleting';

export type User = {
  id: string;
  /** E.164. */
  phone: string;
  /** Empty until sign-up has asked for it. */
  name: string;
  /** The path of the selfie's document; null until one is uploaded. */
  selfieUrl: string | null;
  verification: Verification;
  rejection: Rejection | null;
  gender: Gender | null;
  locale: Locale;
  notifications: NotificationChoices;
  wallet: Wallet | null;
  isSubscriber: boolean;
  subscribedUntil: Instant | null;
  ratingSum: number;
  ratingCount: number;
  ratingAvg: number;
  standing: Standing;
  createdAt: Instant;
};

/** All that one rider may know of another. The name is null once the account is deleted. */
export type RiderCard = { name: string | null; ratingAvg: number; ratingCount: number };

export const ANONYMOUS_RIDER: RiderCard = { name: null, ratingAvg: 0, ratingCount: 0 };

export function newUser(id: string, phone: string, locale: Locale, now: Instant): User {
  return {
    id,
    phone,
    name: '',
    selfieUrl: null,
    verification: 'pending',
    rejection: null,
    gender: null,
    locale,
    notifications: { rides: true, reminders: true, account: true },
    wallet: null,
    isSubscriber: false,
    subscribedUntil: null,
    ratingSum: 0,
    ratingCount: 0,
    ratingAvg: 0,
    standing: 'active',
    createdAt: now,
  };
}

export function riderCard({ name, ratingAvg, ratingCount }: User): RiderCard {
  return { name, ratingAvg, ratingCount };
}

/** The end date decides, as the sweep clears `isSubscriber` a little after it. */
export function hasSubscription(user: User, now: Instant): boolean {
  return user.isSubscriber && user.subscribedUntil !== null && user.subscribedUntil > now;
}
