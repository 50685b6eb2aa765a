import { paths } from '@/domain/paths';
import { BLANK_CODE_RECORD, type CodeRecord } from '@/domain/sign-in-code';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { keyedHash } from '../keyed-hash';
import type { Server } from '../server';
import { dataOf } from '../snapshots';

export function codeRecordRef(server: Server, phone: string): DocumentReference {
  return server.db.collection(paths.signInCodes).doc(keyedHash(server, 'number', phone));
}

export async function loadCodeRecord(tx: Transaction, ref: DocumentReference): Promise<CodeRecord> {
  return dataOf<CodeRecord>(await tx.get(ref)) ?? BLANK_CODE_RECORD;
}

export function hashCode(server: Server, phone: string, code: string): string {
  return keyedHash(server, 'code', phone, code);
}
