import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createRider } from '@/dev/seed/riders';
import { bookedRide } from '@/dev/seed/rides';
import { REPORT_RIDER } from '@/domain/calls/safety';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { paths } from '@/domain/paths';

import { expectRefusal } from '../support/refusals';

async function report(rideId, reporter, reported, messageId = null) {
  const complaint = { id: 'r1', reason: 'harassment', details: '' };
  await callAs(reporter, REPORT_RIDER, { ...complaint, rideId, riderId: reported.id, messageId });
  return (await db.collection(paths.reports).doc('r1').get()).data();
}

async function say(rideId, sender, body) {
  return (await db.collection(paths.messages).add({ rideId, senderId: sender.id, body })).id;
}

test('a report copies the message and both riders’ numbers', async () => {
  const { rideId, host, joiner } = await bookedRide();
  const messageId = await say(rideId, host, 'Come alone');

  expect(await report(rideId, joiner, host, messageId)).toMatchObject({
    status: 'open',
    messageBody: 'Come alone',
    people: [{ phone: joiner.phone }, { phone: host.phone }],
  });
});

test('a message cannot be pinned on someone who did not send it', async () => {
  const { rideId, host, joiner } = await bookedRide();
  const messageId = await say(rideId, joiner, 'Come alone');

  await expectRefusal(report(rideId, joiner, host, messageId), 'bad_request');
});

test('a joiner who withdrew can still be reported', async () => {
  const { rideId, host, joiner } = await bookedRide();
  await callAs(joiner, WITHDRAW_SEAT, { rideId });

  expect(await report(rideId, host, joiner)).toMatchObject({ reportedId: joiner.id });
});

test('a stranger to the ride can neither report nor be reported', async () => {
  const { rideId, host } = await bookedRide();
  const stranger = await createRider();

  await expectRefusal(report(rideId, stranger, host), 'not_on_ride');
  await expectRefusal(report(rideId, host, stranger), 'not_on_ride');
});
