import { paths } from '@/domain/paths';
import type { DocumentReference } from 'firebase-admin/firestore';

import { keyedHash } from '../keyed-hash';
import type { Server } from '../server';

export const TRIP_PAGE = 'trip';

export function tripShareRef(server: Server, token: string): DocumentReference {
  return server.db.collection(paths.tripShares).doc(keyedHash(server, 'trip-link', token));
}

export function tripUrl(server: Server, token: string): string {
  return `${server.functionUrl(TRIP_PAGE)}?t=${token}`;
}
