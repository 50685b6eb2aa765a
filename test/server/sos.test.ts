import { db } from '@/dev/functions/dev-server';
import { setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { addContact, createRider } from '@/dev/seed/riders';
import { askForSeat, bookedRide, completedRide, rideUnderWay, sendPing } from '@/dev/seed/rides';
import { raiseSos, storedSosEvents } from '@/dev/seed/safety';
import { START_RIDE } from '@/domain/calls/rides';
import { MARK_SAFE } from '@/domain/calls/safety';
import { DECLINE_SEAT, MARK_SEAT } from '@/domain/calls/seats';
import { paths } from '@/domain/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { SENDS_A_DAY } from '@/functions/src/safety/text-contacts';

import { expectRefusal } from '../support/refusals';
import { storedIn } from '../support/stored';

const AMMU = '+8801811111111';
const BHAIYA = '+8801822222222';

async function withAmmu(setScene = rideUnderWay) {
  const scene = await setScene();
  await addContact(scene.joiner, { phone: AMMU });
  return scene;
}

describe('raising an SOS', () => {
  test('it opens a case with the co-riders and their numbers', async () => {
    const { rideId, host, joiner } = await rideUnderWay();

    const { id } = await raiseSos(rideId, joiner);

    expect((await db.collection(paths.sosCases).doc(id).get()).data()).toMatchObject({
      status: 'open',
      hostId: host.id,
      people: [{ phone: joiner.phone }, { phone: host.phone }],
    });
  });

  test('the case names a joiner who was marked absent', async () => {
    const { rideId, host, joiner } = await bookedRide();
    await callAs(host, START_RIDE, { rideId });
    await callAs(host, MARK_SEAT, { rideId, riderId: joiner.id, status: 'no_show' });

    await raiseSos(rideId, host);

    expect(await storedIn(paths.sosCases)).toMatchObject([{ personIds: [host.id, joiner.id] }]);
  });

  test('the same id twice at once sends once', async () => {
    const { rideId, joiner } = await withAmmu();

    await Promise.all([1, 2].map(() => raiseSos(rideId, joiner, { id: 'same' })));

    expect(await textsSentTo(db, AMMU)).toHaveLength(1);
  });

  test('each contact has their own result, and one refusal makes the whole failed', async () => {
    const { rideId, joiner } = await withAmmu();
    await addContact(joiner, { id: '2', phone: BHAIYA });
    await setGatewayFault(db, AMMU, 'refuse');

    await raiseSos(rideId, joiner);

    expect(await storedSosEvents()).toMatchObject([
      { smsStatus: 'failed', contacts: [{ smsStatus: 'failed' }, { smsStatus: 'sent' }] },
    ]);
  });

  test('with no contact left, the event is stored as failed', async () => {
    const { rideId, joiner } = await rideUnderWay();
    await db.collection(paths.contacts(joiner.id)).doc('1').delete();

    expect(await raiseSos(rideId, joiner)).toMatchObject({ smsStatus: 'failed', contacts: [] });
  });

  test('in Bangla the link has ASCII digits and fits in the first part of the SMS', async () => {
    const { rideId, joiner } = await withAmmu();
    await db.doc(paths.user(joiner.id)).update({ locale: 'bn' });

    await raiseSos(rideId, joiner);

    const [text] = await textsSentTo(db, AMMU);
    expect(text.slice(0, 67)).toContain('23.78102,90.41651');
    expect(text).toContain('বিপদে আছেন');
  });

  test.each(['<b>Rumi</b>', '{{phone}}', '$t(sos.safe)'])(
    'the name %s stays as typed',
    async (name) => {
      const { rideId, joiner } = await withAmmu();
      await db.doc(paths.user(joiner.id)).update({ name });

      await raiseSos(rideId, joiner);

      expect(await textsSentTo(db, AMMU)).toEqual([expect.stringContaining(`${name} needs help`)]);
    },
  );

  test('with no fix from the phone, the rider’s last ping is used', async () => {
    const { rideId, joiner } = await rideUnderWay();
    await sendPing(rideId, joiner, km(2));

    expect(await raiseSos(rideId, joiner, { fix: null })).toMatchObject({ lat: km(2).lat });
  });

  test('a repeat finishes a send that was cut off', async () => {
    const { rideId, joiner } = await rideUnderWay();
    const { id } = await raiseSos(rideId, joiner);
    const contacts = [{ name: 'Bhaiya', phone: BHAIYA, smsStatus: null }];
    await db.collection(paths.sosEvents).doc(id).update({ smsStatus: null, contacts });

    await raiseSos(rideId, joiner, { id }, Date.now() + 2 * MINUTE_MS);

    expect(await textsSentTo(db, BHAIYA)).toHaveLength(1);
  });

  test('past the daily allowance the event is still stored, and nobody is texted', async () => {
    const { rideId, joiner } = await withAmmu();
    const now = Date.now();
    await raiseSos(rideId, joiner, {}, now);
    const counters = await db.collection(paths.rateLimits).get();
    await Promise.all(counters.docs.map(({ ref }) => ref.update({ used: SENDS_A_DAY.sos })));

    await raiseSos(rideId, joiner, {}, now);

    expect(await storedSosEvents()).toHaveLength(2);
    expect(await textsSentTo(db, AMMU)).toHaveLength(1);
  });
});

describe('who may raise one', () => {
  test('a joiner may, after the host pressed End', async () => {
    const { rideId, joiner } = await completedRide();

    const event = await raiseSos(rideId, joiner, {}, Date.now() + 119 * MINUTE_MS);

    expect(event.smsStatus).toBe('sent');
  });

  test('nobody may, over 2 hours after the end', async () => {
    const { rideId, joiner } = await completedRide();

    await expectRefusal(raiseSos(rideId, joiner, {}, Date.now() + 121 * MINUTE_MS), 'sos_closed');
  });

  test('a joiner whom the host accepted and then removed may', async () => {
    const { rideId, host, joiner } = await bookedRide();
    await callAs(host, DECLINE_SEAT, { rideId, riderId: joiner.id });

    expect((await raiseSos(rideId, joiner)).smsStatus).toBe('sent');
  });

  test('a suspended host may', async () => {
    const { rideId, host } = await rideUnderWay();
    await db.doc(paths.user(host.id)).update({ standing: 'suspended' });

    expect((await raiseSos(rideId, host)).smsStatus).toBe('sent');
  });

  test('someone who only asked for a seat may not', async () => {
    const { rideId } = await bookedRide();
    const requester = await createRider();
    await askForSeat(rideId, requester);

    await expectRefusal(raiseSos(rideId, requester), 'sos_closed');
  });

  test('another rider’s id does not return their event', async () => {
    const { rideId, host, joiner } = await rideUnderWay();
    const { id } = await raiseSos(rideId, joiner);

    await expectRefusal(raiseSos(rideId, host, { id }), 'not_allowed');
  });
});

describe('an SOS that reaches the server late', () => {
  test('it keeps the time of the hold and is announced as delayed', async () => {
    const { rideId, joiner } = await withAmmu(completedRide);
    const heldAt = Date.now();

    const event = await raiseSos(rideId, joiner, { createdAt: heldAt }, heldAt + 5 * HOUR_MS);

    expect(event).toMatchObject({ createdAt: heldAt, recordedAt: heldAt + 5 * HOUR_MS });
    expect(await textsSentTo(db, AMMU)).toEqual([expect.stringMatching(/^Delayed SOS/)]);
  });

  test('a phone whose clock is a day behind does not make a new SOS look late', async () => {
    const { rideId, joiner } = await withAmmu();
    const yesterday = Date.now() - DAY_MS;

    await raiseSos(rideId, joiner, { createdAt: yesterday, sentAt: yesterday });

    expect(await textsSentTo(db, AMMU)).toEqual([expect.stringMatching(/^SOS!/)]);
  });
});

describe('"I’m safe"', () => {
  test('it goes once to the contacts who were alerted, even if the list has changed', async () => {
    const { rideId, joiner } = await withAmmu();
    const { id } = await raiseSos(rideId, joiner);
    await addContact(joiner, { phone: BHAIYA });

    await callAs(joiner, MARK_SAFE, { id });
    await callAs(joiner, MARK_SAFE, { id });

    expect((await textsSentTo(db, AMMU)).slice(1)).toEqual(['Joya says: I am safe now. Pothmil']);
    expect(await textsSentTo(db, BHAIYA)).toEqual([]);
  });

  test('it covers the rider’s earlier SOS too', async () => {
    const { rideId, joiner } = await rideUnderWay();
    const now = Date.now();
    await raiseSos(rideId, joiner, {}, now - 5 * MINUTE_MS);
    const { id } = await raiseSos(rideId, joiner, {}, now);

    await callAs(joiner, MARK_SAFE, { id }, now);

    expect(await storedSosEvents()).toMatchObject([{ safeAt: now }, { safeAt: now }]);
  });

  test('it does not call off a newer SOS', async () => {
    const { rideId, joiner } = await withAmmu();
    const { id } = await raiseSos(rideId, joiner, {}, Date.now() - 5 * MINUTE_MS);
    await raiseSos(rideId, joiner);

    await callAs(joiner, MARK_SAFE, { id });

    expect((await storedSosEvents())[1].safeAt).toBeNull();
    expect(await textsSentTo(db, AMMU)).toHaveLength(2);
  });

  test('the host cannot say it for a joiner', async () => {
    const { rideId, host, joiner } = await rideUnderWay();
    const { id } = await raiseSos(rideId, joiner);

    await expectRefusal(callAs(host, MARK_SAFE, { id }), 'not_allowed');
  });
});
