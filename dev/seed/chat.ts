import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/paths';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';

import { db } from '../functions/dev-server';

export async function sendChat(
  rideId: string,
  sender: User,
  body: string,
  at: Instant = Date.now(),
): Promise<string> {
  const id = randomUUID();
  const message = { id, rideId, senderId: sender.id, body, sentAt: new Date(at) };
  await db.collection(paths.messages).doc(id).set(message);
  return id;
}
