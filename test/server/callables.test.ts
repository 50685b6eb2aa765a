import { WORDS } from '@/constants/translations';
import { db, devServer } from '@/dev/functions/dev-server';
import { callAs } from '@/dev/seed/call-as';
import { paths } from '@/domain/paths';
import { ACTIONS } from '@/functions/src/actions';

import { spoiledCopies, SPOILERS } from './callables/spoil';
import { OPEN_WHILE_SUSPENDED, tableFor } from './callables/table';
import { buildWorld } from './callables/world';
import { keepScene } from '../support/kept-scene';
import { wholeDatabase } from '../support/whole-database';

const NAMES = ACTIONS.map(({ call }) => call.name);
const world = keepScene(buildWorld);

const rowOf = (name) => ({ name, ...tableFor(world)[name] });
const signedInRows = () => NAMES.map(rowOf).filter(({ caller }) => caller !== null);
const hasWords = (reason) => Object.values(WORDS).every(({ refusals }) => refusals[reason]);

/** "accepted", a refusal's reason, or the text of any other error. */
function answerTo({ name, caller, request }) {
  return callAs(caller && { id: caller }, { name }, request).then(
    () => 'accepted',
    (error) => error.reason ?? String(error),
  );
}

/** Each attempt must get a reason that has words (its own `reason`, if it names one), and leave no trace. */
async function expectAllRefused(attempts) {
  const sendSms = jest.spyOn(devServer.sms, 'send');
  const faults = [];
  for (const attempt of attempts) {
    const answer = await answerTo(attempt);
    const { name, caller, where, reason = answer } = attempt;
    if (answer !== reason || !hasWords(answer)) faults.push({ name, caller, where, answer });
  }

  expect(attempts.length).toBeGreaterThan(0);
  expect(faults).toEqual([]);
  expect(await wholeDatabase()).toEqual(world.documents);
  expect(sendSms).not.toHaveBeenCalled();
}

afterEach(() => jest.restoreAllMocks());

test('every callable has a row in the table', () => {
  expect(Object.keys(tableFor(world)).sort()).toEqual(NAMES.toSorted());
});

test.each(NAMES)('%s accepts its row’s request from the right caller', async (name) => {
  expect(await answerTo(rowOf(name))).toBe('accepted');
});

test.each(OPEN_WHILE_SUSPENDED)('%s stays open to a suspended rider', async (name) => {
  const row = rowOf(name);
  await db.doc(paths.user(row.caller)).update({ standing: 'suspended' });

  expect(await answerTo(row)).toBe('accepted');
});

describe('a call is refused in words, and changes nothing,', () => {
  test.each([
    ['someone signed out', null],
    ['an account that is being deleted', 'deleting'],
    ['a deleted account’s token', 'deleted'],
  ])('from %s', (_, caller) =>
    expectAllRefused(signedInRows().map((row) => ({ ...row, caller, reason: 'signed_out' }))),
  );

  test('from a suspended rider', () => {
    const closed = signedInRows().filter(({ name }) => !OPEN_WHILE_SUSPENDED.includes(name));

    return expectAllRefused(
      closed.map((row) => ({ ...row, caller: 'suspended', reason: 'suspended' })),
    );
  });

  test('from a rider who is no operator', () => {
    const operators = signedInRows().filter(({ caller }) => caller === 'operator');

    return expectAllRefused(
      operators.map((row) => ({ ...row, caller: 'host', reason: 'not_operator' })),
    );
  });

  test('from a rider whose call it is not to make', () => {
    const attempts = signedInRows().flatMap((row) =>
      Object.entries(row.others).map(([caller, reason]) => ({ ...row, caller, reason })),
    );

    return expectAllRefused(attempts);
  });

  test.each(Object.entries(SPOILERS))('when any part of its request is %s', (_, spoil) => {
    const attempts = NAMES.map(rowOf).flatMap((row) =>
      spoiledCopies(row.request, spoil).map(({ where, copy }) => ({
        ...row,
        where,
        request: copy,
      })),
    );

    return expectAllRefused(attempts);
  });
});
