import { SERVER_REGION } from '@/constants/server';
import config from '@/firebase.dev.json';

/** A `demo-` project exists only in the emulators, so it needs no account or key. */
export const EMULATED_PROJECT_ID = 'demo-pothmil';

export const DEV_PROJECT = { projectId: EMULATED_PROJECT_ID, apiKey: 'demo-key' };

/** No network has given this number out. */
export const SUPPORT_PHONE = '01000000000';

export const LOOPBACK = '127.0.0.1';

export const PORT = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};

export function emulatedFunctionUrl(name: string, host = LOOPBACK): string {
  return `http://${host}:${PORT.functions}/${EMULATED_PROJECT_ID}/${SERVER_REGION}/${name}`;
}
