import { db, devServer } from '@/dev/functions/dev-server';
import { lastCodeSentTo, setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { createAccount } from '@/dev/seed/riders';
import { REQUEST_CODE, VERIFY_CODE } from '@/domain/calls/sign-in';
import { paths } from '@/domain/paths';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { spendDailyAllowance } from '@/functions/src/rate-limit';

import { expectRefusal } from '../support/refusals';
import { catchErrorLog } from '../support/server-log';
import { storedIn } from '../support/stored';

const PHONE = '+8801812345678';
const START = Date.parse('2027-01-10T02:00Z');
const minute = (count) => START + count * MINUTE_MS;

const request = (now = START, phone = PHONE) =>
  callAs(null, REQUEST_CODE, { phone, locale: 'bn' }, now);
const guess = (code, now = START, phone = PHONE) =>
  callAs(null, VERIFY_CODE, { phone, code, locale: 'bn' }, now);
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const userIdIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

async function getCode(now = START) {
  await request(now);
  return lastCodeSentTo(db, PHONE);
}

async function guessWrongly(code, times) {
  for (let done = 0; done < times; done++) await expect(guess(otherThan(code))).rejects.toThrow();
}

describe('signing in', () => {
  test('a new number gets a pending account in its language', async () => {
    const reply = await guess(await getCode());

    expect(await storedIn(paths.users)).toMatchObject([
      { id: userIdIn(reply), phone: PHONE, locale: 'bn', verification: 'pending' },
    ]);
  });

  test.each(['01812-345678', '+88 01812345678', '8801812345678', '০১৮১২৩৪৫৬৭৮'])(
    '%s signs in to the account that the number already has',
    async (typed) => {
      const user = await createAccount({ phone: PHONE });
      await request(START, typed);

      const reply = await guess(await lastCodeSentTo(db, PHONE), START, typed);

      expect(userIdIn(reply)).toBe(user.id);
    },
  );

  test.each(['0181234567', '027111234', ''])(
    '"%s" is refused as no mobile number',
    async (typed) => {
      await expectRefusal(request(START, typed), 'phone_invalid');
    },
  );

  test('known and unknown numbers get the same reply', async () => {
    const known = await createAccount();

    expect(await request(START, known.phone)).toEqual(await request(START, PHONE));
  });
});

describe('a code', () => {
  test('fits one Bangla SMS, and leads it in ASCII digits', async () => {
    await request();

    const [text] = await textsSentTo(db, PHONE);
    expect(text).toMatch(/^\d{6} আপনার পথমিল কোড/);
    expect(text.length).toBeLessThanOrEqual(70);
  });

  test('is stored with neither itself nor its number readable', async () => {
    const code = await getCode();

    const [record] = (await db.collection(paths.signInCodes).get()).docs;
    expect(record.id + JSON.stringify(record.data())).not.toMatch(
      new RegExp(`\\b${code}\\b|1812345678`),
    );
  });

  test('works once', async () => {
    const code = await getCode();
    await guess(code);

    await expectRefusal(guess(code), 'code_expired');
  });

  test('expires after ten minutes', async () => {
    await expectRefusal(guess(await getCode(), minute(10)), 'code_expired');
  });

  test('does not work for another number', async () => {
    await expectRefusal(guess(await getCode(), START, '+8801912345678'), 'code_expired');
  });
});

describe('the lock', () => {
  test('a wrong code says how many tries are left', async () => {
    await expect(guess(otherThan(await getCode()))).rejects.toMatchObject({
      reason: 'code_wrong',
      facts: { attemptsLeft: 2 },
    });
  });

  test('three wrong codes shut out even the right one, and say for how long', async () => {
    const code = await getCode();
    await guessWrongly(code, 3);

    await expect(guess(code, minute(4))).rejects.toMatchObject({
      reason: 'code_locked',
      facts: { waitMs: 6 * MINUTE_MS },
    });
  });

  test('twenty guesses at once count as three', async () => {
    const wrong = otherThan(await getCode());

    const refusals = await Promise.all(
      Array.from({ length: 20 }, () => guess(wrong).catch((error) => error.reason)),
    );

    expect(refusals.sort()).toEqual([...Array(18).fill('code_locked'), 'code_wrong', 'code_wrong']);
  });

  test('failures survive a resend', async () => {
    await guessWrongly(await getCode(), 2);
    const newCode = await getCode(minute(1));

    await expectRefusal(guess(otherThan(newCode), minute(1)), 'code_locked');
  });

  test('a resend does not lift it', async () => {
    await guessWrongly(await getCode(), 3);

    await expectRefusal(request(minute(9)), 'code_locked');
  });

  test('it ends after ten minutes', async () => {
    await guessWrongly(await getCode(), 3);

    expect(await guess(await getCode(minute(10)), minute(10))).toHaveProperty('token');
  });
});

describe('limits', () => {
  test('a number gets one code a minute', async () => {
    await request();

    await expect(request(minute(0.75))).rejects.toMatchObject({
      reason: 'code_too_soon',
      facts: { waitMs: 15_000 },
    });
  });

  test('a number gets ten codes a day', async () => {
    for (let sent = 0; sent < 10; sent++) await request(minute(sent));

    await expectRefusal(request(minute(60)), 'code_daily_limit');
  });

  test('a refused request counts against its address, and not against everyone', async () => {
    await request();
    await expectRefusal(request(), 'code_too_soon');

    const counts = (await storedIn(paths.rateLimits)).map(({ used }) => used);
    expect(counts.sort()).toEqual([1, 2]);
  });

  test('a spent allowance comes back the next day', async () => {
    const spend = (now) => spendDailyAllowance(devServer, 'tries', 1, now);
    await spend(START);

    await expectRefusal(spend(START), 'too_many_requests');
    await expect(spend(START + DAY_MS)).resolves.toBeUndefined();
  });
});

describe('when the gateway refuses', () => {
  test('the rider can ask again at once', async () => {
    catchErrorLog();
    await setGatewayFault(db, PHONE, 'refuse');
    await expectRefusal(request(), 'sms_failed');
    await setGatewayFault(db, PHONE, null);

    await request();

    expect(await textsSentTo(db, PHONE)).toHaveLength(1);
  });

  test('the earlier code still works', async () => {
    catchErrorLog();
    const code = await getCode();
    await setGatewayFault(db, PHONE, 'refuse');
    await expectRefusal(request(minute(1)), 'sms_failed');

    expect(await guess(code, minute(2))).toHaveProperty('token');
  });
});
