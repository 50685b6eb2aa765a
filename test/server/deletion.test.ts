import { db, devServer } from '@/dev/functions/dev-server';
import { textsSentTo } from '@/dev/functions/sms-outbox';
import { callAs } from '@/dev/seed/call-as';
import { km } from '@/dev/seed/places';
import { addContact, block, createAccount, createOperator, createRider } from '@/dev/seed/riders';
import {
  askForSeat,
  bookedRide,
  completedRide,
  postRide,
  rideUnderWay,
  sendPing,
  setOff,
  storedRide,
  takeSeat,
} from '@/dev/seed/rides';
import { DELETE_ACCOUNT } from '@/domain/calls/account';
import { EDIT_MEETING, END_RIDE } from '@/domain/calls/rides';
import { CREATE_ALERT } from '@/domain/calls/search';
import { WITHDRAW_SEAT } from '@/domain/calls/seats';
import { PAY_SHARE, RATE_RIDER } from '@/domain/calls/settling';
import { paths } from '@/domain/paths';
import { DAY_MS } from '@/domain/time';
import { sweep } from '@/functions/src/sweep/sweep';

import { expectRefusal } from '../support/refusals';
import { stored, storeDocuments, wholeDatabase } from '../support/whole-database';

/** Every text of hers has her name in it, so these are all that a scan must look for. */
const HERS = {
  name: 'Shirin',
  phone: '1811111111',
  wallet: '1922222222',
  contactPhone: '1733333333',
  transactionId: '9AB7XK2L4M',
  frontDoor: '23.700123',
};
const HOME = { lat: Number(HERS.frontDoor), lng: 90.4, label: 'Shirin’s gate' };
const FROM_HOME = { pickup: HOME, drop: km(5) };

const deleteAccount = (user) => callAs(user, DELETE_ACCOUNT, {});

async function pathsHolding(...texts) {
  const documents = Object.entries(await wholeDatabase());
  const holds = (entry) => texts.some((text) => JSON.stringify(entry).includes(text));
  return documents.filter(holds).map(([path]) => path);
}

async function createShirin() {
  const shirin = await createOperator({
    name: HERS.name,
    phone: `+880${HERS.phone}`,
    wallet: { provider: 'bkash', number: `0${HERS.wallet}` },
  });
  await addContact(shirin, { name: 'Shirin’s mother', phone: `+880${HERS.contactPhone}` });
  await storeDocuments({
    [paths.selfie(shirin.id)]: { userId: shirin.id, jpegBase64: 'Shirin’s face' },
    [`${paths.savedPlaces(shirin.id)}/home`]: { id: 'home', name: '', ...HOME },
  });
  return shirin;
}

async function hostOneRide(shirin, friend) {
  const rideId = await postRide(shirin, { pins: [HOME, km(10)] });
  await takeSeat(rideId, friend, { pickup: km(1), drop: km(5) });
  await callAs(shirin, EDIT_MEETING, { rideId, note: 'Ask for Shirin', plate: 'Shirin 11' });
  await storeDocuments({
    [`${paths.messages}/hello`]: { rideId, senderId: shirin.id, body: 'Shirin here' },
  });
  await setOff(rideId);
  await sendPing(rideId, shirin, HOME);
  await callAs(shirin, END_RIDE, { rideId });
  await callAs(friend, RATE_RIDER, {
    rideId,
    riderId: shirin.id,
    stars: 5,
    comment: 'Kind Shirin',
  });
  await callAs(shirin, RATE_RIDER, {
    rideId,
    riderId: friend.id,
    stars: 4,
    comment: 'From Shirin',
  });
}

async function joinOneRide(shirin, friend) {
  const rideId = await postRide(friend);
  await takeSeat(rideId, shirin, FROM_HOME);
  await setOff(rideId);
  await callAs(friend, END_RIDE, { rideId });
  await callAs(shirin, PAY_SHARE, { rideId, amount: 75, transactionId: HERS.transactionId });
}

async function planTomorrow(shirin, friend) {
  const departAt = Date.now() + DAY_MS;
  await postRide(shirin, { pins: [HOME, km(10)], departAt });
  const rideId = await postRide(friend, { departAt });
  await askForSeat(rideId, shirin, FROM_HOME);
  await callAs(shirin, WITHDRAW_SEAT, { rideId });
  const journey = { ...FROM_HOME, window: null, womenOnly: false };
  await callAs(shirin, CREATE_ALERT, { alertId: 'alert', journey });
}

async function shirinAfterABusyWeek() {
  const shirin = await createShirin();
  const friend = await createRider({ wallet: { provider: 'nagad', number: '01644444444' } });
  await hostOneRide(shirin, friend);
  await joinOneRide(shirin, friend);
  await planTomorrow(shirin, friend);
  await Promise.all([block(friend, shirin), block(shirin, friend)]);
  return shirin;
}

test('a scan of the whole database finds nothing of a deleted person', async () => {
  const shirin = await shirinAfterABusyWeek();
  const before = JSON.stringify(await wholeDatabase());

  await deleteAccount(shirin);

  for (const text of Object.values(HERS)) expect(before).toContain(text);
  expect(await pathsHolding(...Object.values(HERS))).toEqual([]);
});

test('her random id is left only in rides and in the record of a used transfer', async () => {
  const shirin = await shirinAfterABusyWeek();

  await deleteAccount(shirin);

  const collections = (await pathsHolding(shirin.id)).map((path) => path.split('/')[0]);
  expect(new Set(collections)).toEqual(new Set([paths.rides, paths.transfers]));
});

test('the sweep finishes a deletion that was interrupted at its first step', async () => {
  const shirin = await shirinAfterABusyWeek();
  await createAccount({ ...shirin, standing: 'deleting' });

  await sweep(devServer, Date.now());

  expect(await pathsHolding(...Object.values(HERS))).toEqual([]);
});

test('the sweep removes the sign-in when that last step failed', async () => {
  const user = await createRider();
  await devServer.auth.createUser({ uid: user.id, phoneNumber: user.phone });
  jest.spyOn(devServer.auth, 'deleteUsers').mockRejectedValueOnce(new Error('Auth is down'));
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
