import {
  collection,
  collectionGroup,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { CONTACT_IDS } from '@/domain/contact';
import { MESSAGE_MAX_LENGTH } from '@/domain/message';
import { paths } from '@/domain/paths';
import { LABEL_MAX_LENGTH } from '@/domain/pin';
import { SAVED_PLACE_IDS } from '@/domain/saved-place';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import * as samples from './samples';
import {
  clientOf,
  isAllowed,
  OWN_PHONE,
  RIDE,
  RIDE_UNDER_WAY,
  setUpWorld,
  store,
  userOf,
} from './world';

setUpWorld();

const ME = 'accepted';
const bangla = (length) => 'ক'.repeat(length);

const mayUpdate = (path, changes) => isAllowed(updateDoc(doc(clientOf(ME), path), changes));

/** Tries a valid document with some changes. A changed `id` moves the document too. */
function mayWrite(sampleFor, changes, role = ME) {
  const { path, data, stamp } = sampleFor(role);
  const ref = doc(clientOf(role), path);
  return isAllowed(
    setDoc(doc(ref.parent, changes.id ?? ref.id), { ...data, ...stamp, ...changes }),
  );
}

describe('a profile', () => {
  const OWN_FIELDS = ['name', 'locale', 'notifications', 'wallet'];
  const SERVER_FIELDS = {
    id: 'host',
    phone: '+8801912345678',
    selfieUrl: paths.selfie('host'),
    verification: 'verified',
    rejection: { reason: 'unclear', note: '' },
    gender: 'woman',
    isSubscriber: true,
    subscribedUntil: Date.now() + HOUR_MS,
    ratingSum: 5,
    ratingCount: 1,
    ratingAvg: 5,
    standing: 'deleting',
    createdAt: 2,
  };
  const mayEdit = (changes) => mayUpdate(paths.user(ME), changes);

  test('has no field that these tests leave out', () => {
    const tested = [...OWN_FIELDS, ...Object.keys(SERVER_FIELDS)];

    expect(tested.sort()).toEqual(Object.keys(userOf(ME)).sort());
  });

  test.each(Object.entries(SERVER_FIELDS))(
    'cannot have its %s set or removed',
    async (field, value) => {
      expect(await mayEdit({ [field]: value })).toBe(false);
      expect(await mayEdit({ [field]: deleteField() })).toBe(false);
    },
  );

  test.each(OWN_FIELDS)('cannot have its %s removed', async (field) => {
    expect(await mayEdit({ [field]: deleteField() })).toBe(false);
  });

  test.each([
    ['a name of 40 Bangla characters', { name: bangla(40) }],
    ['a name with a Bangla joiner', { name: 'র\u200D্যাব' }],
    ['one notification choice', { 'notifications.rides': false }],
    ['a bKash number', { wallet: { provider: 'bkash', number: '01812345678' } }],
    ['a Rocket number', { wallet: { provider: 'rocket', number: '018123456789' } }],
  ])('takes %s', async (_, changes) => {
    expect(await mayEdit(changes)).toBe(true);
  });

  test.each([
    ['a role', { operator: true }],
    ['a name of one character', { name: 'R ' }],
    ['a name of 41 characters', { name: bangla(41) }],
    ['a name with a line break', { name: 'Rumi\nAhmed' }],
    ['a name with a Unicode line separator', { name: 'Rumi\u2028Ahmed' }],
    ['a name of zero-width spaces', { name: '\u200B\u200B' }],
    ['a name that reverses the text after it', { name: 'Rumi\u202E' }],
    ['the null name of a deleted account', { name: null }],
    ['an unknown language', { locale: 'fr' }],
    ['an unknown notification choice', { 'notifications.offers': true }],
    ['a choice that is not true or false', { 'notifications.rides': 'yes' }],
    ['an unknown wallet', { wallet: { provider: 'other', number: '01812345678' } }],
    ['a bKash number of 12 digits', { wallet: { provider: 'bkash', number: '018123456789' } }],
    ['a wallet with a note', { wallet: { provider: 'bkash', number: '01812345678', note: '' } }],
  ])('refuses %s', async (_, changes) => {
    expect(await mayEdit(changes)).toBe(false);
  });
});

describe.each(['contact', 'savedPlace', 'block', 'message', 'ping'])('a %s', (kind) => {
  const { data, stamp, path } = samples[kind](ME);
  const whole = { ...data, ...stamp };

  /** The fields that can be spoiled in this way with the write still allowed. */
  async function unguarded(spoil) {
    const fields = [];
    for (const field of Object.keys(whole)) {
      if (await isAllowed(setDoc(doc(clientOf(ME), path), spoil(field)))) fields.push(field);
    }
    return fields;
  }

  test('needs every one of its fields', async () => {
    const without = (field) =>
      Object.fromEntries(Object.entries(whole).filter(([key]) => key !== field));

    expect(await unguarded(without)).toEqual([]);
  });

  test('needs each field to be of its own type', async () => {
    expect(await unguarded((field) => ({ ...whole, [field]: { a: 'map' } }))).toEqual([]);
  });

  test('takes no other field', async () => {
    expect(await mayWrite(samples[kind], { expiresAt: 1 })).toBe(false);
  });
});

test.each([
  ['contact', 'the last of the five ids', { id: CONTACT_IDS.at(-1) }],
  ['contact', 'a foreign number', { phone: '+447911123456' }],
  ['savedPlace', 'the last of the ten ids', { id: SAVED_PLACE_IDS.at(-1) }],
  ['savedPlace', 'a label of 80 Bangla characters', { label: bangla(LABEL_MAX_LENGTH) }],
  ['message', '500 Bangla characters', { body: bangla(MESSAGE_MAX_LENGTH) }],
  ['message', 'emoji and line breaks', { body: '🙂\n🙂' }],
  ['ping', 'a clock that is a minute fast', { at: Date.now() + MINUTE_MS }],
])('a %s may have %s', async (kind, _, changes) => {
  expect(await mayWrite(samples[kind], changes)).toBe(true);
});

test.each([
  ['contact', 'a sixth id', { id: '6' }],
  ['contact', 'one’s own number', { phone: OWN_PHONE }],
  ['contact', 'a number that is not E.164', { phone: '01712345678' }],
  ['contact', 'more after the number', { phone: '+8801712345678\n1' }],
  ['contact', 'a name of 41 characters', { name: bangla(41) }],
  ['contact', 'another owner', { userId: 'host' }],
  ['savedPlace', 'an eleventh id', { id: '9' }],
  ['savedPlace', 'a blank label', { label: ' ' }],
  ['savedPlace', 'a label of 81 characters', { label: bangla(LABEL_MAX_LENGTH + 1) }],
  ['savedPlace', 'a latitude off the globe', { lat: 91 }],
  ['block', 'two other people in it', { riderIds: ['host', 'pest'] }],
  ['block', 'a name of 41 characters', { name: bangla(41) }],
  ['message', '501 characters', { body: bangla(MESSAGE_MAX_LENGTH + 1) }],
  ['message', 'a blank body', { body: ' \n ' }],
  ['message', 'a time of the phone’s choosing', { sentAt: Timestamp.fromMillis(1) }],
  ['message', 'another member as its sender', { senderId: 'host' }],
  ['message', 'an id that a report could not name', { id: 'not_reportable' }],
  ['ping', 'a time an hour ahead', { at: Date.now() + HOUR_MS }],
  ['ping', 'a latitude that is not a number', { lat: NaN }],
  ['ping', 'another traveller as its owner', { userId: 'host' }],
])('a %s may not have %s', async (kind, _, changes) => {
  expect(await mayWrite(samples[kind], changes)).toBe(false);
});

test('a late ping does not replace a newer one', async () => {
  const { path, data } = samples.ping(ME);
  await store({ path, data: { ...data, at: Date.now() } });

  expect(await mayWrite(samples.ping, { at: Date.now() - 5 * MINUTE_MS })).toBe(false);
});

test('a traveller cannot overwrite the host’s ping with her own', async () => {
  const hosts = samples.ping('host');
  await store(hosts);

  expect(await mayUpdate(hosts.path, samples.ping(ME).data)).toBe(false);
});

test('marking a notice read can change nothing else in it', async () => {
  const notice = samples.notice(ME);
  await store(notice);

  expect(await mayUpdate(notice.path, { isRead: true, amount: 0 })).toBe(false);
});

test('the host cannot find a rider’s SOS by asking for those of his ride', async () => {
  const events = query(collection(clientOf('host'), paths.sosEvents), where('rideId', '==', RIDE));

  expect(await isAllowed(getDocs(events))).toBe(false);
});

test('nobody can find out who has blocked them', async () => {
  const blocks = query(
    collectionGroup(clientOf(ME), 'blocks'),
    where('riderIds', 'array-contains', ME),
  );

  expect(await isAllowed(getDocs(blocks))).toBe(false);
});

test.each([paths.messages, paths.pings])(
  'a member cannot list the %s of every ride',
  async (path) => {
    expect(await isAllowed(getDocs(collection(clientOf(ME), path)))).toBe(false);
  },
);

describe('once the ride is over', () => {
  beforeEach(() =>
    store({ path: paths.ride(RIDE), data: { ...RIDE_UNDER_WAY, travellerIds: [] } }),
  );

  test('no more pings are taken', async () => {
    expect(await mayWrite(samples.ping, {})).toBe(false);
  });

  test('a suspended user cannot write to its riders', async () => {
    expect(await mayWrite(samples.message, {}, 'suspended')).toBe(false);
  });
});

test('a suspended user cannot read a ride that has not started', async () => {
  await store({ path: paths.ride(RIDE), data: { ...RIDE_UNDER_WAY, startedAt: null } });

  expect(await isAllowed(getDoc(doc(clientOf('suspended'), paths.ride(RIDE))))).toBe(false);
});

test('an account that is being deleted can write nothing more', async () => {
  await store(samples.user('deleted'));

  expect(await mayWrite(samples.contact, {}, 'deleted')).toBe(false);
});
