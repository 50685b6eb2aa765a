import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { paths } from '@/domain/paths';

import * as samples from './samples';
import { ACTIVE, clientOf, EVERYONE, isAllowed, setUpWorld, store } from './world';
import { collectionsMissingFrom } from '../support/collections';

setUpWorld();

const WHO = {
  '-': [],
  all: EVERYONE,
  tokens: [...ACTIVE, 'suspended', 'deleted'],
  accounts: [...ACTIVE, 'suspended'],
  active: ACTIVE,
  involved: ['host', 'accepted', 'suspended', 'dropped', 'requester', 'withdrawn'],
  members: ['host', 'accepted', 'suspended', 'dropped'],
  aboard: ['host', 'accepted', 'suspended'],
  host: ['host'],
};

// Every role tries every operation on a document of their own, and on someone else's.
const TABLE = `
  whose    kind         get       list      create    update    delete
  own      user         tokens    -         -         active    -
  other's  user         -         -         -         -         -
  own      contact      accounts  accounts  accounts  accounts  accounts
  other's  contact      -         -         -         -         -
  own      savedPlace   active    active    active    active    active
  other's  savedPlace   -         -         -         -         -
  own      block        active    active    active    active    active
  other's  block        -         -         -         -         -
  own      notice       accounts  accounts  -         accounts  -
  other's  notice       -         -         -         -         -
  own      rideSummary  accounts  accounts  -         -         -
  other's  rideSummary  -         -         -         -         -
  own      selfie       active    -         -         -         -
  other's  selfie       -         -         -         -         -
  the      ride         involved  -         -         -         -
  own      seat         accounts  host      -         -         -
  other's  seat         host      host      -         -         -
  the      meeting      members   -         -         -         -
  own      message      members   members   members   -         -
  other's  message      members   members   -         -         -
  own      ping         aboard    aboard    aboard    aboard    -
  other's  ping         aboard    aboard    -         -         -
  own      sosEvent     accounts  accounts  -         -         -
  other's  sosEvent     -         -         -         -         -
  own      rating       active    active    -         -         -
  other's  rating       -         -         -         -         -
  own      alert        active    active    -         -         active
  other's  alert        -         -         -         -         -
  any      helpArticle  all       all       -         -         -
`;

const SERVER_ONLY = [
  paths.listings,
  paths.tripShares,
  paths.sosCases,
  paths.reports,
  paths.roles,
  paths.signInCodes,
  paths.rateLimits,
  paths.suspendedNumbers,
  paths.purchases,
  paths.transfers,
];

const [, ...ROWS] = TABLE.trim()
  .split('\n')
  .map((line) => line.trim().split(/ +/));

const OPERATIONS = {
  get: (ref) => getDoc(ref),
  list: (ref, { filter = {} }) => {
    const conditions = Object.entries(filter).map(([field, value]) => where(field, '==', value));
    return getDocs(query(ref.parent, ...conditions));
  },
  create: (ref, { data, stamp }) => setDoc(ref, { ...data, ...stamp }),
  update: (ref, { data, stamp, edit = data }) => updateDoc(ref, { ...edit, ...stamp }),
  delete: (ref) => deleteDoc(ref),
};

async function rolesThatMay(operation, sampleFor) {
  const documents = EVERYONE.map(sampleFor);
  await store(...(operation === 'create' ? documents.map(({ path }) => ({ path })) : documents));

  const outcomes = await Promise.all(
    EVERYONE.map((role) => {
      const sample = sampleFor(role);
      return isAllowed(OPERATIONS[operation](doc(clientOf(role), sample.path), sample));
    }),
  );
  return EVERYONE.filter((_, index) => outcomes[index]);
}

async function expectAccess(sampleFor, cells) {
  for (const [index, operation] of Object.keys(OPERATIONS).entries()) {
    const allowed = await rolesThatMay(operation, sampleFor);

    expect({ [operation]: new Set(allowed) }).toEqual({ [operation]: new Set(WHO[cells[index]]) });
  }
}

test.each(ROWS)(
  '%s %s: get %s, list %s, create %s, update %s, delete %s',
  (whose, kind, ...cells) =>
    expectAccess((role) => samples[kind](whose === 'own' ? role : 'other'), cells),
);

test.each(SERVER_ONLY)(
  '%s is closed to every client, even for a document about them',
  (collection) => expectAccess(samples.serverMade(collection), ['-', '-', '-', '-', '-']),
);

test('every collection in domain/paths.ts has a row', () => {
  const tested = [...ROWS.map(([, kind]) => samples[kind]('a').path), ...SERVER_ONLY];

  expect(collectionsMissingFrom(tested)).toEqual([]);
});
