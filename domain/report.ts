import type { CasePerson } from './sos';
import type { Instant } from './time';

export const REPORT_REASONS = [
  'harassment',
  'unsafe',
  'payment',
  'false_profile',
  'other',
] as const;

/** One rider's complaint about another. Only operators see it. */
export type Report = {
  id: string;
  rideId: string;
  reporterId: string;
  reportedId: string;
  /** Both riders. A deleted person stays here only until the report is closed. */
  people: CasePerson[];
  personIds: string[];
  reason: (typeof REPORT_REASONS)[number];
  details: string;
  /** The reported chat message, copied by the server. */
  messageBody: string | null;
  status: 'open' | 'closed';
  createdAt: Instant;
};
