import { createInboxPush } from '@/functions/src/notices/inbox-push';
import type { Server } from '@/functions/src/server';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT, emulatedFunctionUrl, LOOPBACK, PORT } from '../project';
import { fakeReceiptVerifier } from './receipt-verifier';
import { createOutboxSms } from './sms-outbox';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error(
    'The dev server runs only beside the emulators. Use `npm run dev` or `npm test`.',
  );
}

const app = initializeApp({ projectId: DEV_PROJECT.projectId });
export const db = getFirestore(app);

/** The real server's code with stand-ins around it. The seed, the tests and the benchmark call it directly. */
export const devServer: Server = {
  db,
  auth: getAuth(app),
  sms: createOutboxSms(db),
  push: createInboxPush(db),
  receipts: fakeReceiptVerifier,
  hashKey: () => 'a key for the emulators only',
  authOrigins: [`http://${LOOPBACK}:${PORT.auth}`],
  functionUrl: emulatedFunctionUrl,
};
