import { setTimeout } from 'node:timers/promises';

import { type Instant, SECOND_MS } from '@/domain/time';
import type { SmsSender } from '@/functions/src/sms/sms-sender';
import { listOf } from '@/functions/src/snapshots';
import type { Firestore } from 'firebase-admin/firestore';

// Each emulated function is a process of its own, so the outbox lives in Firestore.
const OUTBOX = 'devOutbox';
const FAULTS = 'devGatewayFaults';
const HANG_MS = 10 * SECOND_MS;

type Sms = { to: string; text: string; sentAt: Instant };

export function createOutboxSms(db: Firestore): SmsSender {
  return {
    async send(to, text) {
      const fault = await db.collection(FAULTS).doc(to).get();
      if (fault.get('kind') === 'hang') await setTimeout(HANG_MS);
      if (fault.exists) throw new Error('The gateway did not take the message.');
      await db.collection(OUTBOX).add({ to, text, sentAt: Date.now() } satisfies Sms);
    },
  };
}

/** Makes the gateway fail for one number, or work again with null. */
export async function setGatewayFault(
  db: Firestore,
  to: string,
  kind: 'refuse' | 'hang' | null,
): Promise<void> {
  const fault = db.collection(FAULTS).doc(to);
  await (kind ? fault.set({ kind }) : fault.delete());
}

/** Oldest first. */
export async function textsSentTo(db: Firestore, to: string): Promise<string[]> {
  const sent = await db.collection(OUTBOX).where('to', '==', to).orderBy('sentAt').get();
  return listOf<Sms>(sent).map((sms) => sms.text);
}

export async function lastCodeSentTo(db: Firestore, to: string): Promise<string> {
  const code = (await textsSentTo(db, to)).at(-1)?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was sent to ${to}.`);
  return code;
}

export function watchOutbox(db: Firestore, onSms: (sms: Sms) => void): void {
  db.collection(OUTBOX).onSnapshot((snapshot) => {
    const added = snapshot.docChanges().filter((change) => change.type === 'added');
    for (const { doc } of added) onSms(doc.data() as Sms);
  });
}
