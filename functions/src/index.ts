// The server's production entry.
import { SERVER_REGION } from '@/constants/server';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { createInboxPush } from './notices/inbox-push';
import type { Server } from './server';
import { PARAMS, SECRETS, setting } from './settings';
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

// Once they are declared, `firebase deploy` will not go ahead without each of them.
for (const name of PARAMS) defineString(name);
const secrets = SECRETS.map((name) => defineSecret(name));

module.exports = createFunctions(server, {
  secrets,
  // An idle process takes over 100 of the default 256 MiB, and an instance serves 80 calls at once.
  memory: '512MiB',
  // Bounds the bill for the functions that anyone may call.
  maxInstances: 10,
});
