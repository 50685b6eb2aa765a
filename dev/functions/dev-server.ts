import { createInboxPush } from '@/functions/src/notices/inbox-push';
import type { Server } from '@/functions/src/server';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT, EMULATED_PROJECT_ID, emulatedFunctionUrl, LOOPBACK, PORT } from '../project';
import { fakeReceiptVerifier } from './receipt-verifier';
import { createOutboxSms } from './sms-outbox';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error(
    'The dev server runs only beside the emulators. Use `npm run dev` or `npm test`.',
  );
}

const auth = getAuth(initializeApp({ projectId: EMULATED_PROJECT_ID }));

/** The real server's code with stand-ins around it, on one project's database. */
export function createDevServer(projectId: string): Server {
  const database = getFirestore(initializeApp({ projectId }, projectId));
  return {
    db: database,
    auth,
    sms: createOutboxSms(database),
    push: createInboxPush(database),
    receipts: fakeReceiptVerifier,
    hashKey: () => 'a key for the emulators only',
    authOrigins: [`http://${LOOPBACK}:${PORT.auth}`],
    functionUrl: emulatedFunctionUrl,
  };
}

/** The seed, the tests and the benchmark call this one directly. */
export const devServer = createDevServer(DEV_PROJECT.projectId);
export const { db } = devServer;
