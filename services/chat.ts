import { type DocumentData, limit, orderBy, serverTimestamp, where } from 'firebase/firestore';

import type { Message, UnsentMessage } from '@/domain/message';
import { paths } from '@/domain/paths';
import type { Instant } from '@/domain/time';

import { type Pager, queryPager } from './pages';
import { querySource, type Source } from './sources';
import { save } from './writes';

function toMessage(data: DocumentData): Message {
  return { ...(data as Message), sentAt: Math.floor(data.sentAt.toMillis()) };
}

/** A ride's thread, newest first. */
export function messagePager(rideId: string): Pager<Message> {
  const thread = [where('rideId', '==', rideId), orderBy('sentAt', 'desc')];
  return queryPager(paths.messages, rideId, thread, toMessage);
}

export function messagesSinceSource(rideId: string, since: Instant): Source<Message[]> {
  const thread = [
    where('rideId', '==', rideId),
    where('sentAt', '>=', new Date(since)),
    orderBy('sentAt', 'desc'),
  ];
  return querySource(paths.messages, `${rideId}-since-${since}`, thread, toMessage);
}

export function lastMessageSource(rideId: string): Source<Message[]> {
  const last = [where('rideId', '==', rideId), orderBy('sentAt', 'desc'), limit(1)];
  return querySource(paths.messages, `${rideId}-last`, last, toMessage);
}

export function sendMessage(message: UnsentMessage): Promise<void> {
  const path = `${paths.messages}/${message.id}`;
  return save({ path, set: { ...message, sentAt: serverTimestamp() } });
}
