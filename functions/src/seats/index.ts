import type { Action } from '../action';
import { acceptSeat } from './accept-seat';
import { declineSeat } from './decline-seat';
import { dropSeat } from './drop-seat';
import { markSeat } from './mark-seat';
import { requestSeat } from './request-seat';
import { withdrawSeat } from './withdraw-seat';

export const seatActions: Action[] = [
  requestSeat,
  acceptSeat,
  declineSeat,
  withdrawSeat,
  markSeat,
  dropSeat,
];
