import type { SmsStatus } from '@/domain/sos';
import * as logger from 'firebase-functions/logger';

import type { Server } from '../server';

/** Sends one SMS and says how it went. A gateway's error can quote the number, so long runs of digits stay out of the log. */
export async function trySms(server: Server, to: string, text: string): Promise<SmsStatus> {
  try {
    await server.sms.send(to, text);
    return 'sent';
  } catch (error) {
    logger.error(`An SMS was not sent: ${String(error).replace(/\d{8,}/g, '…')}`);
    return 'failed';
  }
}
