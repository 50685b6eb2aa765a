import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { Call } from '@/domain/calls/call';
import { SECOND_MS } from '@/domain/time';

import { parts } from './parts';

/** A phone can say "connected" while nothing gets through. The server may still finish a call that timed out. */
const TIMEOUT_MS = 20 * SECOND_MS;

export async function callServer<Schema extends z.ZodType, Response>(
  call: Call<Schema, Response>,
  request: z.input<Schema>,
  timeout = TIMEOUT_MS,
): Promise<Response> {
  const { functions } = parts().firebase;
  const reply = await httpsCallable<unknown, Response>(functions, call.name, { timeout })(request);
  return reply.data;
}
