import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { SERVER_REGION } from '@/constants/server';

export type Firebase = { auth: Auth; db: Firestore; functions: Functions };

export function createFirebase(options: FirebaseOptions, persistence: Persistence): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    // Mobile networks' proxies buffer Firestore's streaming transport.
    db: initializeFirestore(app, { experimentalForceLongPolling: true }),
    functions: getFunctions(app, SERVER_REGION),
  };
}
