import type { Instant } from './time';

export const MESSAGE_MAX_LENGTH = 500;

/** Stored with `sentAt` as a Firestore server timestamp, so that no phone's clock orders the thread. */
export type Message = {
  id: string;
  rideId: string;
  senderId: string;
  body: string;
  sentAt: Instant;
};

/** The phone makes the id, so that a retry cannot send the message twice. */
export type UnsentMessage = Omit<Message, 'sentAt'>;
