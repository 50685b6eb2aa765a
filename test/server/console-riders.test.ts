import { db } from '@/dev/functions/dev-server';
import { lastCodeSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { fileReport } from '@/dev/seed/operator-work';
import { createAccount, createOperator, createRider, randomPhone } from '@/dev/seed/riders';
import {
  bookedRide,
  completedRide,
  postRide,
  storedRide,
  storedSeat,
  takeSeat,
} from '@/dev/seed/rides';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import {
  CHANGE_GENDER,
  CLOSE_REPORT,
  FIND_RIDER,
  LIST_REPORTS,
  SET_SUSPENSION,
} from '@/domain/calls/console';
import { REQUEST_CODE, VERIFY_CODE } from '@/domain/calls/sign-in';
import { paths } from '@/domain/paths';
import { accountOn } from '@/functions/src/users/account-on';

import { expectRefusal } from '../support/refusals';

let operator;

beforeEach(async () => {
  operator = await createOperator();
});

const readReports = async () => (await callAs(operator, LIST_REPORTS, { after: null })).entries;
const suspend = ({ phone }) => callAs(operator, SET_SUSPENSION, { phone, isSuspended: true });
const restore = ({ phone }) => callAs(operator, SET_SUSPENSION, { phone, isSuspended: false });
const changeGender = ({ id }, gender) => callAs(operator, CHANGE_GENDER, { userId: id, gender });
const standingOf = async ({ id }) => (await db.doc(paths.user(id)).get()).get('standing');

async function signUp(phone) {
  await callAs(null, REQUEST_CODE, { phone, locale: 'en' });
  await callAs(null, VERIFY_CODE, { phone, locale: 'en', code: await lastCodeSentTo(db, phone) });
  return accountOn(db, phone);
}

describe('reports', () => {
  let host, joiner, reportId;

  beforeEach(async () => {
    const ride = await completedRide();
    ({ host, joiner } = ride);
    reportId = await fileReport(ride.rideId, joiner, host);
  });

  test('a report shows both riders and the complaint', async () => {
    expect(await readReports()).toMatchObject([
      {
        status: 'open',
        details: 'He was rude.',
        reporter: { name: 'Joya', phone: joiner.phone },
        reported: { name: 'Hasan', phone: host.phone, isSuspended: false },
      },
    ]);
  });

  test('closing forgets a reported rider who has deleted the account', async () => {
    await callAs(host, DELETE_ACCOUNT, {});

    await callAs(operator, CLOSE_REPORT, { reportId });

    expect(await readReports()).toMatchObject([{ status: 'closed', reported: null, details: '' }]);
  });

  test('operators cannot close a report about themselves', async () => {
    await db.collection(paths.roles).doc(host.id).set({ operator: true });

    await expectRefusal(callAs(host, CLOSE_REPORT, { reportId }), 'own_case');
  });

  test('someone suspended after deleting the account signs up suspended', async () => {
    await callAs(host, DELETE_ACCOUNT, {});
    const [{ reported }] = await readReports();

    await suspend(reported);

    expect(await signUp(host.phone)).toMatchObject({ standing: 'suspended' });
  });

  test('a suspension reaches the new account of someone who signed up again', async () => {
    await callAs(host, DELETE_ACCOUNT, {});
    const newAccount = await signUp(host.phone);
    const [{ reported }] = await readReports();

    await suspend(reported);

    expect(await standingOf(newAccount)).toBe('suspended');
  });
});

describe('suspension', () => {
  test('a suspended host’s upcoming ride is cancelled', async () => {
    const { rideId, host } = await bookedRide();

    await suspend(host);

    expect(await storedRide(rideId)).toMatchObject({ status: 'cancelled' });
  });

  test('a suspended joiner’s seat is withdrawn', async () => {
    const { rideId, joiner } = await bookedRide();

    await suspend(joiner);

    expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'withdrawn' });
  });

  test('a restored rider can post again', async () => {
    const rider = await createRider();
    await suspend(rider);

    await restore(rider);

    expect(await storedRide(await postRide(rider))).toMatchObject({ status: 'open' });
  });

  test('a restored number signs up active', async () => {
    const phone = randomPhone();
    await suspend({ phone });

    await restore({ phone });

    expect(await signUp(phone)).toMatchObject({ standing: 'active' });
  });

  test.each([
    ['suspending', suspend],
    ['restoring', restore],
  ])('%s does not revive an account that is being deleted', async (_, change) => {
    const rider = await createAccount({ standing: 'deleting' });

    await change(rider);

    expect(await standingOf(rider)).toBe('deleting');
  });

  test('operators cannot lock themselves out', async () => {
    await expectRefusal(suspend(operator), 'own_case');
  });
});

describe('finding a rider', () => {
  test('a number typed in Bangla digits finds its rider', async () => {
    const { id } = await createAccount({ phone: '+8801812345678' });

    const record = await callAs(operator, FIND_RIDER, { phone: '০১৮১২-৩৪৫৬৭৮' });

    expect(record).toMatchObject({ isSuspended: false, account: { id } });
  });

  test('a suspended number with no account is still found', async () => {
    const phone = randomPhone();
    await suspend({ phone });

    const record = await callAs(operator, FIND_RIDER, { phone });

    expect(record).toEqual({ phone, isSuspended: true, account: null });
  });
});

describe('changing a gender', () => {
  async function twoWomenOn(offer) {
    const host = await createRider({ gender: 'woman' });
    const joiner = await createRider({ gender: 'woman' });
    const rideId = await postRide(host, offer);
    await takeSeat(rideId, joiner);
    return { rideId, host, joiner };
  }

  test('a rider corrected to a woman can post a women-only ride', async () => {
    const rider = await createRider({ gender: 'man' });

    await changeGender(rider, 'woman');

    const rideId = await postRide(rider, { womenOnly: true });
    expect(await storedRide(rideId)).toMatchObject({ womenOnly: true });
  });

  test('a joiner no longer recorded as a woman loses a women-only seat', async () => {
    const { rideId, joiner } = await twoWomenOn({ womenOnly: true });

    await changeGender(joiner, 'man');

    expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'withdrawn' });
  });

  test('clearing a host’s gender cancels their women-only ride', async () => {
    const { rideId, host } = await twoWomenOn({ womenOnly: true });

    await changeGender(host, null);

    expect(await storedRide(rideId)).toMatchObject({ status: 'cancelled' });
  });

  test('a seat on a ride for everyone is kept', async () => {
    const { rideId, joiner } = await twoWomenOn({ womenOnly: false });

    await changeGender(joiner, 'man');

    expect(await storedSeat(rideId, joiner)).toMatchObject({ status: 'accepted' });
  });

  test('operators cannot change their own', async () => {
    await expectRefusal(changeGender(operator, 'woman'), 'own_case');
  });
});
