import { createFirebase, type Firebase } from '@/services/firebase';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT, PORT } from './project';

export function connectToEmulators(firebase: Firebase, host: string): void {
  connectAuthEmulator(firebase.auth, `http://${host}:${PORT.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, PORT.firestore);
  connectFunctionsEmulator(firebase.functions, host, PORT.functions);
}

export function createEmulatedFirebase(host: string, persistence: Persistence): Firebase {
  const firebase = createFirebase(DEV_PROJECT, persistence);
  connectToEmulators(firebase, host);
  return firebase;
}
