import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Push } from './notices/push';
import type { SmsSender } from './sms/sms-sender';
import type { ReceiptVerifier } from './subscription/receipt-verifier';

/** Everything that the server's code reaches outside itself. An entry point builds it and hands it in. */
export type Server = {
  db: Firestore;
  auth: Auth;
  sms: SmsSender;
  push: Push;
  receipts: ReceiptVerifier;
  /** The secret under every keyed hash. It is a function, as secrets can be read only while a request runs. */
  hashKey: () => string;
  /** Where a browser reaches Firebase Authentication. */
  authOrigins: string[];
  /** The public address of one of our HTTP functions. */
  functionUrl: (name: string) => string;
};
