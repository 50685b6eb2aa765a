import { km } from '@/dev/seed/places';

import { allAboard, apply, HOST, NOW, pingAt, sharesOf, started } from './ride-scenes';
import { confirmPayment, disputePayment, payShare } from '../ride-rules/paying';
import { findSeat } from '../ride-rules/seats';
import { dropSeat, endRide, markSeat } from '../ride-rules/travelling';

const dropJoya = (state) => apply(state, dropSeat, 'joya', [], NOW);
const payCash = (state, amount) => apply(state, payShare, 'joya', { amount, transactionId: null });
const joyasSeat = (state) => findSeat(state, 'joya');

const RIDING = allAboard({ joya: [0, 5] });
const OWING = dropJoya(RIDING);
const PAID = payCash(OWING, 75);

describe('at the kerb', () => {
  test('a dropped joiner pays while the ride goes on', () => {
    expect(PAID.ride.status).toBe('in_progress');
    expect(joyasSeat(PAID)).toMatchObject({ paymentMethod: 'cash', paymentStatus: 'paid' });
  });

  test('a joiner who is still aboard cannot pay', () => {
    expect(() => payCash(RIDING, 75)).toThrow('share_not_final');
  });

  test('paying waits for a joiner who was due aboard earlier and is not marked', () => {
    const dropped = dropJoya(started({ joya: [0, 5], mita: [2, 8] }));

    expect(() => payCash(dropped, 60)).toThrow('share_not_final');
  });

  test.each([
    ['aboard', 60],
    ['no_show', 75],
  ])('once that joiner is marked %s, ৳%i can be paid', (mark, share) => {
    const dropped = dropJoya(started({ joya: [0, 5], mita: [2, 8] }));

    const marked = apply(dropped, markSeat, 'mita', mark);

    expect(joyasSeat(payCash(marked, share)).paymentStatus).toBe('paid');
  });

  test('paying does not wait for a joiner who boards at the drop or later', () => {
    const dropped = dropJoya(started({ joya: [0, 5], mita: [5, 10] }));

    expect(joyasSeat(payCash(dropped, 75)).paymentStatus).toBe('paid');
  });

  test('a paid share stands when another leg turns out shorter, and the host makes up the total', () => {
    const paid = payCash(dropJoya(allAboard({ joya: [0, 5], mita: [0, 10] })), 50);

    const ended = apply(paid, endRide, [pingAt(km(2))], NOW);

    expect(sharesOf(ended)).toEqual({ joya: 50, mita: 20, host: 230 });
  });
});

test('a share of 0 is confirmed by itself', () => {
  const dropped = dropJoya(allAboard({ joya: [0, 5] }, { fareTotal: 0 }));

  expect(joyasSeat(dropped).paymentStatus).toBe('confirmed');
});

test('paying an amount that is no longer the share is refused', () => {
  expect(() => payCash(OWING, 60)).toThrow('share_changed');
});

test('paying twice changes nothing', () => {
  expect(payCash(PAID, 75)).toEqual(PAID);
});

test('a share paid in cash cannot also be paid online', () => {
  const online = { amount: 75, transactionId: '9AB7XK2L4M' };

  expect(() => payShare(PAID, 'joya', online)).toThrow('already_paid');
});

test('the host cannot confirm a share that is not marked paid', () => {
  expect(() => confirmPayment(OWING, 'joya')).toThrow('not_paid_yet');
});

test('the host cannot take back a confirmation', () => {
  const confirmed = apply(PAID, confirmPayment, 'joya');

  expect(() => disputePayment(confirmed, 'joya')).toThrow('already_confirmed');
});

test.each([
  ['hidden while riding', RIDING, null],
  ['shown while the share is owed', OWING, HOST.wallet],
  ['hidden once it is paid', PAID, null],
  ['shown again after "not received"', apply(PAID, disputePayment, 'joya'), HOST.wallet],
])('the host’s wallet number is %s', (_, state, wallet) => {
  expect(joyasSeat(state).hostWallet).toEqual(wallet);
});
