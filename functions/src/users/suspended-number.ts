import { paths } from '@/domain/paths';
import type { DocumentReference } from 'firebase-admin/firestore';

import { keyedHash } from '../keyed-hash';
import type { Server } from '../server';

/** Exists while a number is suspended. It outlives the account, so that deleting it and signing up again lifts nothing. */
export function suspendedNumberRef(server: Server, phone: string): DocumentReference {
  return server.db.collection(paths.suspendedNumbers).doc(keyedHash(server, 'suspended', phone));
}
