import type { Call } from '@/domain/calls/call';
import type { Instant } from '@/domain/time';
import { ACTIONS } from '@/functions/src/actions';
import type { z } from 'zod';

import { devServer } from '../functions/dev-server';
import { LOOPBACK } from '../project';

/** Runs a callable's real code in this process, as a user or as nobody, and at any moment. */
export function callAs<Schema extends z.ZodType, Response>(
  user: { id: string } | null,
  call: Call<Schema, Response>,
  request: z.input<Schema>,
  now: Instant = Date.now(),
): Promise<Response> {
  const action = ACTIONS.find((candidate) => candidate.call.name === call.name);
  if (!action) throw new Error(`The server has no action named ${call.name}.`);
  const invocation = { userId: user?.id ?? null, data: request, address: LOOPBACK, now };
  return action.run(devServer, invocation) as Promise<Response>;
}
