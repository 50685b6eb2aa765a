import { createHmac } from 'node:crypto';

import type { Server } from './server';

/** Codes and phone numbers are few enough to try them all, so a plain hash would hide nothing. */
export function keyedHash(server: Server, ...parts: string[]): string {
  return createHmac('sha256', server.hashKey()).update(parts.join('\n')).digest('hex');
}
