import { db } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { createOperator } from '@/dev/seed/riders';
import { completedRide } from '@/dev/seed/rides';
import { raiseSos, storedSosEvents } from '@/dev/seed/safety';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { ADD_SOS_NOTE, ADVANCE_SOS, LIST_SOS } from '@/domain/calls/console';
import { MARK_SAFE } from '@/domain/calls/safety';
import { paths } from '@/domain/paths';
import { MINUTE_MS } from '@/domain/time';
import { SOS_CASES_A_PAGE } from '@/functions/src/console/list-sos';

import { expectRefusal } from '../support/refusals';

let operator, rideId, host, joiner;

beforeEach(async () => {
  operator = await createOperator({ name: 'Rafiq' });
  ({ rideId, host, joiner } = await completedRide());
});

const readLog = async () => (await callAs(operator, LIST_SOS, { after: null })).entries;
const advance = ({ id }, status) => callAs(operator, ADVANCE_SOS, { sosId: id, status });
const addNote = ({ id }, text, now) => callAs(operator, ADD_SOS_NOTE, { sosId: id, text }, now);

describe('the log', () => {
  test('a case shows the rider, the place, each contact’s result and the co-riders', async () => {
    await raiseSos(rideId, joiner);

    expect(await readLog()).toMatchObject([
      {
        status: 'open',
        rider: { name: 'Joya', phone: joiner.phone },
        position: { lat: 23.78102, lng: 90.41651, place: { name: { en: 'Gulshan 1' } } },
        contacts: [{ name: 'Ammu', smsStatus: 'sent' }],
        coRiders: [{ name: 'Hasan', phone: host.phone }],
        safeAt: null,
        recordedLateAt: null,
      },
    ]);
  });

  test('an SOS with no fix has no position', async () => {
    await raiseSos(rideId, joiner, { fix: null });

    expect(await readLog()).toMatchObject([{ position: null }]);
  });

  test('a position from ten minutes before the SOS is marked as old', async () => {
    const fix = { lat: 23.78, lng: 90.41, at: Date.now() - 10 * MINUTE_MS };
    await raiseSos(rideId, joiner, { fix });

    expect(await readLog()).toMatchObject([{ position: { isOld: true } }]);
  });

  test('an SOS that waited on the phone shows when it arrived', async () => {
    const arrivedAt = Date.now() + 10 * MINUTE_MS;
    await raiseSos(rideId, joiner, { createdAt: Date.now() }, arrivedAt);

    expect(await readLog()).toMatchObject([{ recordedLateAt: arrivedAt }]);
  });

  test('“I’m safe” is shown, and leaves the case open', async () => {
    const { id } = await raiseSos(rideId, joiner);

    await callAs(joiner, MARK_SAFE, { id });

    expect(await readLog()).toMatchObject([{ status: 'open', safeAt: expect.any(Number) }]);
  });

  test('an open case comes before newer ones that are acknowledged or closed', async () => {
    await raiseSos(rideId, joiner);
    await advance(await raiseSos(rideId, joiner), 'acknowledged');
    await advance(await raiseSos(rideId, host), 'closed');

    const statuses = (await readLog()).map(({ status }) => status);
    expect(statuses).toEqual(['open', 'acknowledged', 'closed']);
  });

  test('the second page goes on from the last open case to the closed ones', async () => {
    const oldest = await raiseSos(rideId, joiner);
    const closed = await raiseSos(rideId, host);
    await advance(closed, 'closed');
    for (let raised = 0; raised < SOS_CASES_A_PAGE; raised++) {
      await raiseSos(rideId, raised % 2 ? host : joiner);
    }

    const { next } = await callAs(operator, LIST_SOS, { after: null });

    expect(await callAs(operator, LIST_SOS, { after: next })).toMatchObject({
      entries: [{ id: oldest.id }, { id: closed.id }],
      next: null,
    });
  });
});

describe('following up', () => {
  let sos;

  beforeEach(async () => {
    sos = await raiseSos(rideId, joiner);
  });

  test('a retried note is kept once, under its operator’s name', async () => {
    await addNote(sos, 'No answer.');

    await addNote(sos, 'No answer.');

    const [{ notes }] = await readLog();
    expect(notes).toMatchObject([{ operatorName: 'Rafiq', text: 'No answer.' }]);
  });

  test('the same words five minutes later are a new note', async () => {
    await addNote(sos, 'No answer.');

    await addNote(sos, 'No answer.', Date.now() + 5 * MINUTE_MS);

    expect((await readLog())[0].notes).toHaveLength(2);
  });

  test('a late acknowledgement does not reopen a closed case', async () => {
    await advance(sos, 'closed');

    await advance(sos, 'acknowledged');

    expect(await readLog()).toMatchObject([{ status: 'closed' }]);
  });

  test('a closed case takes no notes', async () => {
    await advance(sos, 'closed');

    await expectRefusal(addNote(sos, 'One more thing.'), 'case_closed');
  });

  test('an operator who hosted the ride cannot close its SOS', async () => {
    await db.collection(paths.roles).doc(host.id).set({ operator: true });

    await expectRefusal(callAs(host, ADVANCE_SOS, { sosId: sos.id, status: 'closed' }), 'own_case');
  });

  test('closing forgets a co-rider who has deleted the account', async () => {
    await addNote(sos, 'Spoke to Hasan.');
    await callAs(host, DELETE_ACCOUNT, {});

    await advance(sos, 'closed');

    expect(await readLog()).toMatchObject([{ coRiders: [], notes: [] }]);
  });

  test('closing removes the SOS of a rider who has deleted the account', async () => {
    await callAs(joiner, DELETE_ACCOUNT, {});

    await advance(sos, 'closed');

    expect(await storedSosEvents()).toEqual([]);
  });
});
