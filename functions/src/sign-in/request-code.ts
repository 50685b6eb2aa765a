import { randomInt } from 'node:crypto';

import { REQUEST_CODE } from '@/domain/calls/sign-in';
import { Refusal } from '@/domain/refusal';
import {
  CODE_LENGTH,
  DAILY_CODES_AN_ADDRESS,
  DAILY_CODES_IN_ALL,
  issueCode,
  networkOf,
  refundCode,
} from '@/domain/sign-in-code';

import { definePublicAction } from '../action';
import { spendDailyAllowance } from '../rate-limit';
import { trySms } from '../sms/try-sms';
import { wordsIn } from '../words';
import { codeRecordRef, hashCode, loadCodeRecord } from './code-record';

export const requestCode = definePublicAction(
  REQUEST_CODE,
  async ({ server, request: { phone, locale }, address, now }) => {
    const network = networkOf(address);
    await spendDailyAllowance(server, `codes from ${network}`, DAILY_CODES_AN_ADDRESS, now);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const ref = codeRecordRef(server, phone);
    const earlierCode = await server.db.runTransaction(async (tx) => {
      const record = await loadCodeRecord(tx, ref);
      tx.set(ref, issueCode(record, hashCode(server, phone, code), now));
      return record.code;
    });

    try {
      // Spent this late so that refused requests cannot use up the allowance that everyone shares.
      await spendDailyAllowance(server, 'codes', DAILY_CODES_IN_ALL, now);
      const status = await trySms(server, phone, wordsIn(locale)('signIn.sms', { code }));
      if (status === 'failed') throw new Refusal('sms_failed');
    } catch (error) {
      await server.db.runTransaction(async (tx) => {
        tx.set(ref, refundCode(await loadCodeRecord(tx, ref), earlierCode, now));
      });
      throw error;
    }
  },
);
