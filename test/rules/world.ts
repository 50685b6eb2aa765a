// One ride in progress and one user for each way of standing to it. A user's id is the name of their role.
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT } from '@/dev/project';
import { paths } from '@/domain/paths';
import { newUser } from '@/domain/user';

const projectId = `${DEV_PROJECT.projectId}-rules`;
const server = getFirestore(initializeApp({ projectId }, projectId));

export const RIDE = 'ride';
export const OWN_PHONE = '+8801812345678';

export const ACTIVE = [
  'stranger',
  'requester',
  'accepted',
  'withdrawn',
  'dropped',
  'host',
  'operator',
];
export const EVERYONE = ['signed-out', ...ACTIVE, 'suspended', 'deleted'];

/** `suspended` and `deleted` are aboard, so that only their standing can keep them out. */
const ABOARD = ['host', 'accepted', 'suspended', 'deleted'];
const SEATED = ['requester', 'withdrawn', 'dropped', 'accepted', 'suspended', 'deleted'];

export const RIDE_UNDER_WAY = {
  hostId: 'host',
  startedAt: 1,
  memberIds: [...ABOARD, 'dropped'],
  travellerIds: ABOARD,
};

export function userOf(id) {
  const standing = { suspended: 'suspended', deleted: 'deleting' }[id] ?? 'active';
  return { ...newUser(id, OWN_PHONE, 'en', 1), name: 'Rumi', standing };
}

/** Writes as the server does, past the rules. A document with no `data` is deleted. */
export async function store(...documents) {
  const batch = server.batch();
  for (const { path, data } of documents) {
    if (data) batch.set(server.doc(path), data);
    else batch.delete(server.doc(path));
  }
  await batch.commit();
}

const clients = {};

export function clientOf(role) {
  return clients[role];
}

/** Any failure but the rules' own refusal is the test's fault, so it is thrown. */
export async function isAllowed(attempt) {
  try {
    await attempt;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export function setUpWorld() {
  let environment;

  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    for (const role of EVERYONE) {
      const context =
        role === 'signed-out'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clients[role] = context.firestore();
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await store(
      ...[...ACTIVE, 'suspended', 'other'].map((id) => ({
        path: paths.user(id),
        data: userOf(id),
      })),
      ...SEATED.map((riderId) => ({ path: paths.seat(RIDE, riderId), data: { riderId } })),
      { path: paths.ride(RIDE), data: RIDE_UNDER_WAY },
      { path: `${paths.roles}/operator`, data: { operator: true } },
    );
  });

  afterAll(() => Promise.all([environment.cleanup(), server.terminate()]));
}
