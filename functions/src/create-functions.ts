import { SERVER_REGION } from '@/constants/server';
import { onRequest } from 'firebase-functions/https';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { ACTIONS } from './actions';
import { consolePages } from './console';
import { safetyPages } from './safety';
import type { Server } from './server';
import { sweep } from './sweep/sweep';
import { toCallable } from './to-callable';

/** Every Cloud Function by name. Both entries export what this returns. */
export function createFunctions(server: Server, options?: GlobalOptions): Record<string, unknown> {
  setGlobalOptions({ region: SERVER_REGION, ...options });
  const pages = [...safetyPages, ...consolePages];

  return Object.fromEntries([
    ...ACTIONS.map((action) => [action.call.name, toCallable(server, action)]),
    ...pages.map((page) => [
      page.name,
      onRequest((request, response) => page.serve(server, request, response)),
    ]),
    ['sweep', onSchedule('every 1 minutes', () => sweep(server, Date.now()))],
  ]);
}
