// The server's production entry.
import { SERVER_REGION } from '@/constants/server';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './create-functions';
import { createInboxPush } from './notices/inbox-push';
import type { Server } from './server';
import { SECRETS, setting } from './settings';
import { createGatewaySms, readGatewaySettings } from './sms/gateway-sms';
import { refuseEveryReceipt } from './subscription/receipt-verifier';

const app = initializeApp();
const db = getFirestore(app);

const server: Server = {
  db,
  auth: getAuth(app),
  sms: createGatewaySms(readGatewaySettings),
  push: createInboxPush(db),
  receipts: refuseEveryReceipt,
  hashKey: () => setting('HASH_KEY'),
  authOrigins: ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'],
  functionUrl: (name) =>
    `https://${SERVER_REGION}-${setting('GCLOUD_PROJECT')}.cloudfunctions.net/${name}`,
};

module.exports = createFunctions(server, { secrets: [...SECRETS] });
