import { z } from 'zod';

import { because } from './refusal';
import type { CasePerson } from './sos';
import type { Instant } from './time';

export const REPORT_REASONS = [
  'harassment',
  'unsafe',
  'payment',
  'false_profile',
  'other',
] as const;
const DETAILS_MAX_LENGTH = 1000;

export const complaintSchema = z.object({
  reason: z.enum(REPORT_REASONS, because('report_reason_missing')),
  details: z.string().trim().max(DETAILS_MAX_LENGTH, because('report_too_long')),
});

export type Complaint = z.output<typeof complaintSchema>;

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
