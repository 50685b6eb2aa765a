import { db, devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { queueSelfie } from '@/dev/seed/operator-work';
import { createAccount, createOperator } from '@/dev/seed/riders';
import { DECIDE_SELFIE, GET_WORKLOAD, LIST_SELFIES } from '@/domain/calls/console';
import { paths } from '@/domain/paths';
import { SELFIES_A_PAGE } from '@/functions/src/console/list-selfies';
import { loadUser } from '@/functions/src/users/load-users';

import { expectRefusal } from '../support/refusals';

const BLURRED = { reason: 'unclear', note: 'Please face the light.' };

let operator;

beforeEach(async () => {
  operator = await createOperator();
});

async function waitingRider(selfie = {}, profile = {}) {
  const rider = await createAccount({ verification: 'pending', ...profile });
  await queueSelfie(rider, selfie);
  return rider;
}

function decide(rider, rejection = null) {
  return callAs(operator, DECIDE_SELFIE, { userId: rider.id, version: 1, rejection });
}

async function queuedIds() {
  const { entries } = await callAs(operator, LIST_SELFIES, { after: null });
  return entries.map(({ id }) => id);
}

async function noticeKinds(rider) {
  const notices = await db.collection(paths.notices(rider.id)).get();
  return notices.docs.map((notice) => notice.get('kind'));
}

describe('the queue', () => {
  test('whoever has waited longest comes first', async () => {
    const later = await waitingRider({ uploadedAt: 2000 });
    const earlier = await waitingRider({ uploadedAt: 1000 });

    expect(await queuedIds()).toEqual([earlier.id, later.id]);
  });

  test('selfies from the same moment are each listed once across pages', async () => {
    const riders = await Promise.all(
      Array.from({ length: SELFIES_A_PAGE + 1 }, () => waitingRider({ uploadedAt: 1000 })),
    );

    const first = await callAs(operator, LIST_SELFIES, { after: null });
    const second = await callAs(operator, LIST_SELFIES, { after: first.next });

    const listed = [...first.entries, ...second.entries].map(({ id }) => id);
    expect(listed).toEqual(riders.map(({ id }) => id).sort());
    expect(second).toMatchObject({ entries: { length: 1 }, next: null });
  });

  test('the selfie of an account that is being deleted is not shown', async () => {
    await waitingRider({}, { standing: 'deleting' });

    expect(await queuedIds()).toEqual([]);
  });

  test('only selfies that await review are counted', async () => {
    await waitingRider();
    await queueSelfie(await createAccount(), { awaitsReview: false });

    expect((await callAs(operator, GET_WORKLOAD, {})).waiting.selfies).toBe(1);
  });
});

describe('a decision', () => {
  test('approving verifies the rider and tells them', async () => {
    const rider = await waitingRider();

    await decide(rider);

    expect(await loadUser(devServer, rider.id)).toMatchObject({ verification: 'verified' });
    expect(await noticeKinds(rider)).toEqual(['selfie_verified']);
    expect(await queuedIds()).toEqual([]);
  });

  test('rejecting gives the rider the reason and the note', async () => {
    const rider = await waitingRider();

    await decide(rider, BLURRED);

    const { verification, rejection } = await loadUser(devServer, rider.id);
    expect({ verification, rejection }).toEqual({ verification: 'rejected', rejection: BLURRED });
    expect(await noticeKinds(rider)).toEqual(['selfie_rejected']);
  });

  test('repeating it sends no second notice', async () => {
    const rider = await waitingRider();
    await decide(rider);

    await decide(rider);

    expect(await noticeKinds(rider)).toEqual(['selfie_verified']);
  });

  test('it is refused once the rider has sent a newer selfie', async () => {
    const rider = await waitingRider({ version: 2 });

    await expectRefusal(decide(rider), 'selfie_replaced');

    expect(await queuedIds()).toEqual([rider.id]);
  });

  test('it does not overturn an earlier decision', async () => {
    const rider = await waitingRider();
    await decide(rider, BLURRED);

    await expectRefusal(decide(rider), 'selfie_decided');
  });

  test('a rejection needs a reason', async () => {
    await expectRefusal(decide(await waitingRider(), { note: '' }), 'rejection_reason_missing');
  });

  test('operators cannot verify themselves', async () => {
    await queueSelfie(operator);

    await expectRefusal(decide(operator), 'own_case');
  });
});
