import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { type Functions, getFunctions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import { SERVER_REGION } from '@/constants/server';
import type { Call } from '@/domain/calls/call';
import { SECOND_MS } from '@/domain/time';

const TIMEOUT_MS = 20 * SECOND_MS;

export type Firebase = { auth: Auth; functions: Functions };

export function createFirebase(options: FirebaseOptions): Firebase {
  const app = initializeApp(options);
  return {
    // An office laptop may be shared, so a sign-in lasts only as long as its tab.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    functions: getFunctions(app, SERVER_REGION),
  };
}

export async function callServer<Schema extends z.ZodType, Response>(
  { functions }: Firebase,
  call: Call<Schema, Response>,
  request: z.input<Schema>,
): Promise<Response> {
  const send = httpsCallable<unknown, Response>(functions, call.name, { timeout: TIMEOUT_MS });
  return (await send(request)).data;
}
