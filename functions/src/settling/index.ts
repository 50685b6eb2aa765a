import type { Action } from '../action';
import { answerPayment } from './answer-payment';
import { payShare } from './pay-share';
import { rateRider } from './rate-rider';

export const settlingActions: Action[] = [payShare, answerPayment, rateRider];
