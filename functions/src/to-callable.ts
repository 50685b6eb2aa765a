import { Refusal } from '@/domain/refusal';
import { HttpsError, type HttpsFunction, onCall, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { Action } from './action';
import type { Server } from './server';

/** Google's front end appends the real address last. Earlier entries are whatever the caller sent. */
function addressOf(request: Request): string {
  return request.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

function toHttpsError(error: unknown, name: string): HttpsError {
  if (error instanceof Refusal) {
    const { reason, facts } = error;
    return new HttpsError('failed-precondition', reason, { reason, facts });
  }
  logger.error(`${name} failed`, error);
  return new HttpsError('internal', 'unexpected', { reason: 'unexpected', facts: {} });
}

export function toCallable(server: Server, action: Action): HttpsFunction {
  return onCall(action.options ?? {}, async ({ auth, data, rawRequest }) => {
    // The SDK calls with no token when a bad network stops it refreshing one. This code makes the phone try again.
    if (!auth && action.call.caller !== 'anyone') {
      throw new HttpsError('unauthenticated', 'The call carried no token.');
    }

    try {
      const userId = auth?.uid ?? null;
      return await action.run(server, {
        userId,
        data,
        address: addressOf(rawRequest),
        now: Date.now(),
      });
    } catch (error) {
      throw toHttpsError(error, action.call.name);
    }
  });
}
