import { ANSWER_PAYMENT } from '@/domain/calls/settling';
import { confirmPayment, disputePayment } from '@/domain/ride-rules/paying';

import { defineAction } from '../action';
import { changeOwnRide } from '../rides/change-ride';

export const answerPayment = defineAction(ANSWER_PAYMENT, ({ request, ...context }) =>
  changeOwnRide(context, request.rideId, (state) =>
    request.received
      ? confirmPayment(state, request.riderId)
      : disputePayment(state, request.riderId),
  ),
);
