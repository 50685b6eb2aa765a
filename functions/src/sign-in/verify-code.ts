import { randomUUID } from 'node:crypto';

import { VERIFY_CODE } from '@/domain/calls/sign-in';
import type { Locale } from '@/domain/locale';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusal';
import { judgeGuess } from '@/domain/sign-in-code';
import type { Instant } from '@/domain/time';
import { newUser, type User } from '@/domain/user';
import type { Transaction } from 'firebase-admin/firestore';

import { definePublicAction } from '../action';
import type { Server } from '../server';
import { codeRecordRef, hashCode, loadCodeRecord } from './code-record';
import { accountOn } from '../users/account-on';
import { suspendedNumberRef } from '../users/suspended-number';

async function findOrCreateUser(
  server: Server,
  tx: Transaction,
  { phone, locale }: { phone: string; locale: Locale },
  now: Instant,
): Promise<string> {
  const known = await accountOn(server.db, phone, tx);
  if (known) return known.id;

  const suspension = await tx.get(suspendedNumberRef(server, phone));
  const user: User = {
    ...newUser(randomUUID(), phone, locale, now),
    standing: suspension.exists ? 'suspended' : 'active',
  };
  tx.create(server.db.doc(paths.user(user.id)), user);
  return user.id;
}

export const verifyCode = definePublicAction(VERIFY_CODE, async ({ server, request, now }) => {
  const ref = codeRecordRef(server, request.phone);
  const guessHash = hashCode(server, request.phone, request.code);

  // Throwing inside the transaction would roll the failure count back.
  const userIdOrRefusal = await server.db.runTransaction(async (tx) => {
    const before = await loadCodeRecord(tx, ref);
    const { record, refusal } = judgeGuess(before, guessHash, now);
    const outcome = refusal ?? (await findOrCreateUser(server, tx, request, now));
    if (record !== before) tx.set(ref, record);
    return outcome;
  });

  if (userIdOrRefusal instanceof Refusal) throw userIdOrRefusal;
  return { token: await server.auth.createCustomToken(userIdOrRefusal) };
});
