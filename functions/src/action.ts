import type { Call, Caller } from '@/domain/calls/call';
import { paths } from '@/domain/paths';
import { parseOrRefuse, Refusal } from '@/domain/refusal';
import type { Instant } from '@/domain/time';
import type { User } from '@/domain/user';
import type { CallableOptions } from 'firebase-functions/https';
import type { z } from 'zod';

import type { Server } from './server';
import { loadUser } from './users/load-users';

/** One call as it arrives: nothing in it has been checked but the token behind `userId`. */
export type Invocation = { userId: string | null; data: unknown; address: string; now: Instant };

/** A callable's contract joined to its code. */
export type Action<Response = unknown> = {
  call: Call;
  run: (server: Server, invocation: Invocation) => Promise<Response>;
  options?: CallableOptions;
};

type Context<Schema extends z.ZodType> = {
  server: Server;
  request: z.output<Schema>;
  now: Instant;
};

/** A deleted user's token works for another hour, so the user's document decides and not the token. */
async function admit(server: Server, caller: Caller, userId: string | null): Promise<User> {
  const user = userId === null ? null : await loadUser(server, userId);
  if (!user) throw new Refusal('signed_out');
  if (user.standing === 'suspended' && caller !== 'account') throw new Refusal('suspended');
  if (caller === 'operator') {
    const role = await server.db.collection(paths.roles).doc(user.id).get();
    if (role.get('operator') !== true) throw new Refusal('not_operator');
  }
  return user;
}

/** Text that was cut in the middle of an emoji is not valid Unicode, and Firestore would refuse the whole write. */
function readRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  return JSON.parse(JSON.stringify(parseOrRefuse(schema, data)), (_, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

export function defineAction<Schema extends z.ZodType, Response>(
  call: Call<Schema, Response>,
  handle: (context: Context<Schema> & { user: User }) => Promise<Response>,
  options?: CallableOptions,
): Action<Response> {
  return {
    call,
    options,
    run: async (server, { userId, data, now }) => {
      const user = await admit(server, call.caller, userId);
      return handle({ server, user, request: readRequest(call.request, data), now });
    },
  };
}

/** For the calls that come before signing in. */
export function definePublicAction<Schema extends z.ZodType, Response>(
  call: Call<Schema, Response>,
  handle: (context: Context<Schema> & { address: string }) => Promise<Response>,
): Action<Response> {
  return {
    call,
    run: async (server, { data, address, now }) =>
      handle({ server, address, request: readRequest(call.request, data), now }),
  };
}
