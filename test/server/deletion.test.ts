import { db, devServer } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { createAccount, createRider } from '@/dev/seed/riders';
import {
  bookedRide,
  completedRide,
  postRide,
  rideUnderWay,
  storedRide,
  storedSeat,
  takeSeat,
} from '@/dev/seed/rides';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { PAY_SHARE } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';
import { sweep } from '@/functions/src/sweep/sweep';

import { createShirin, HERS, shirinAfterABusyWeek } from './deletion/busy-week';
import { collectionsMissingFrom } from '../support/collections';
import { keepScene } from '../support/kept-scene';
import { expectRefusal } from '../support/refusals';
import { stored, storeDocuments, wholeDatabase } from '../support/whole-database';

const deleteAccount = (user) => callAs(user, DELETE_ACCOUNT, {});

async function pathsHolding(...texts) {
  const documents = Object.entries(await wholeDatabase());
  const holds = (entry) => texts.some((text) => JSON.stringify(entry).includes(text));
  return documents.filter(holds).map(([path]) => path);
}

describe('after a busy week', () => {
  const week = keepScene(async () => ({ shirin: await shirinAfterABusyWeek() }));

  test('every collection but the help articles has something to scan', () => {
    expect(collectionsMissingFrom(Object.keys(week.documents))).toEqual([paths.helpArticles]);
  });

  test('a scan of the whole database finds nothing of a deleted person', async () => {
    await deleteAccount(week.shirin);

    for (const text of Object.values(HERS)) expect(JSON.stringify(week.documents)).toContain(text);
    expect(await pathsHolding(...Object.values(HERS))).toEqual([]);
  });

  test('her random id is left only in rides, closed reports and a used transfer', async () => {
    await deleteAccount(week.shirin);

    const collections = (await pathsHolding(week.shirin.id)).map((path) => path.split('/')[0]);
    expect(new Set(collections)).toEqual(new Set([paths.rides, paths.reports, paths.transfers]));
  });

  test('the sweep finishes a deletion that was interrupted at its first step', async () => {
    await createAccount({ ...week.shirin, standing: 'deleting' });

    await sweep(devServer, Date.now());

    expect(await pathsHolding(...Object.values(HERS))).toEqual([]);
  });
});

test('the sweep removes the sign-in when that last step failed', async () => {
  const user = await createRider();
  await devServer.auth.createUser({ uid: user.id, phoneNumber: user.phone });
  jest.spyOn(devServer.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));
  await expect(deleteAccount(user)).rejects.toThrow('Auth is down');

  await sweep(devServer, Date.now());

  await expect(devServer.auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the old token can do nothing', async () => {
  const { rideId, joiner } = await completedRide();

  await deleteAccount(joiner);

  const payment = callAs(joiner, PAY_SHARE, { rideId, amount: 75, transactionId: null });
  await expectRefusal(payment, 'signed_out');
});

test.each(['host', 'joiner'])('a %s cannot delete the account while travelling', async (role) => {
  const scene = await rideUnderWay();

  await expectRefusal(deleteAccount(scene[role]), 'still_travelling');
});

describe('the other riders', () => {
  test('are told by SMS that a deleted host’s ride is cancelled', async () => {
    const { host, joiner } = await bookedRide();

    await deleteAccount(host);

    expect(await textsSentTo(db, joiner.phone)).toEqual([expect.stringContaining('cancelled')]);
  });

  test('get a deleted joiner’s seat back', async () => {
    const { rideId, joiner } = await bookedRide({ seatsTotal: 1 });

    await deleteAccount(joiner);

    expect(await storedRide(rideId)).toMatchObject({ status: 'open', joiners: [] });
  });

  test.each([
    ['joiner', { host: { name: 'Hasan' }, joiners: [{ name: null, share: 75 }] }],
    ['host', { host: { name: null }, joiners: [{ name: 'Joya', share: 75 }] }],
  ])('keep a history that adds up, with an anonymous %s', async (role, people) => {
    const scene = await completedRide();

    await deleteAccount(scene[role]);

    expect(await storedRide(scene.rideId)).toMatchObject({
      ...people,
      hostShare: 225,
      fareTotal: 300,
    });
  });

  test('keep their own name for a place that a deleted host also used', async () => {
    const [host, joiner] = [await createRider(), await createRider()];
    const rideId = await postRide(host);
    const pickup = { ...km(0), label: 'My office' };
    await takeSeat(rideId, joiner, { pickup, drop: km(5) });

    await deleteAccount(host);

    expect(await storedSeat(rideId, joiner)).toMatchObject({ pickup });
  });

  test('bring nothing of a deleted host back by changing the ride', async () => {
    const { rideId, host, joiner } = await completedRide();
    await deleteAccount(host);

    await callAs(joiner, PAY_SHARE, { rideId, amount: 75, transactionId: null });

    expect(await pathsHolding(host.name, paths.user(host.id))).toEqual([]);
  });
});

describe('safety cases', () => {
  async function shirinInCases(status) {
    const [shirin, other] = [await createShirin(), await createRider()];
    const people = [shirin, other].map(({ id, name, phone }) => ({ id, name, phone }));
    const aCase = { status, people, personIds: [shirin.id, other.id] };
    await storeDocuments({
      'sosEvents/hers': { riderId: shirin.id, contacts: [{ phone: HERS.contactPhone }] },
      'sosCases/hers': { ...aCase, id: 'hers', notes: [] },
      'sosEvents/theirs': { riderId: other.id, contacts: [] },
      'sosCases/theirs': { ...aCase, id: 'theirs', notes: [{ text: 'Rang Shirin' }] },
      'reports/about-her': { ...aCase, id: 'about-her', details: 'Shirin was late' },
    });
    return { shirin, other };
  }

  test('keep her name and number while they are open', async () => {
    const { shirin } = await shirinInCases('open');

    await deleteAccount(shirin);

    expect((await pathsHolding(HERS.phone)).sort()).toEqual([
      'reports/about-her',
      'sosCases/hers',
      'sosCases/theirs',
    ]);
  });

  test('keep nothing of her once closed', async () => {
    const { shirin } = await shirinInCases('closed');

    await deleteAccount(shirin);

    expect(await pathsHolding(...Object.values(HERS))).toEqual([]);
  });

  test('raised by someone else stay on record', async () => {
    const { shirin, other } = await shirinInCases('closed');

    await deleteAccount(shirin);

    expect(await stored('sosCases/theirs')).toMatchObject({ personIds: [other.id] });
  });
});
