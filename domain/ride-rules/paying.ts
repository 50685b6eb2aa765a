// Settling a share. Each rule returns the state unchanged when repeated.
import { Refusal } from '../refusal';
import type { RideState } from '../ride';
import { canSettle } from './allowed';
import { requireSeat, withSeat } from './seats';

/** `amount` is the share that the payer saw. A payment with no transaction id is cash. */
export type Payment = { amount: number; transactionId: string | null };

export function payShare(state: RideState, riderId: string, payment: Payment): RideState {
  const seat = requireSeat(state, riderId);
  if (seat.paymentStatus !== 'unpaid') {
    if (seat.transactionId === payment.transactionId) return state;
    throw new Refusal('already_paid');
  }

  const paymentMethod = payment.transactionId === null ? 'cash' : 'online';
  if (!canSettle(state.ride, riderId)) throw new Refusal('share_not_final');
  if (payment.amount !== seat.shareAmount) throw new Refusal('share_changed');
  if (paymentMethod === 'online' && seat.hostWallet === null) throw new Refusal('cash_only');

  return withSeat(state, riderId, {
    paymentMethod,
    paymentStatus: 'paid',
    transactionId: payment.transactionId,
    shareFixed: true,
  });
}

export function confirmPayment(state: RideState, riderId: string): RideState {
  if (requireSeat(state, riderId).paymentStatus === 'unpaid') throw new Refusal('not_paid_yet');
  return withSeat(state, riderId, { paymentStatus: 'confirmed' });
}

export function disputePayment(state: RideState, riderId: string): RideState {
  const seat = requireSeat(state, riderId);
  if (seat.paymentStatus === 'confirmed') throw new Refusal('already_confirmed');
  return withSeat(state, riderId, {
    paymentMethod: null,
    paymentStatus: 'unpaid',
    transactionId: null,
  });
}
