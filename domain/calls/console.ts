import { z } from 'zod';

import type { NumberRecord, QueuedSelfie, ReportEntry, SosEntry, Workload } from '../console';
import { phoneSchema } from '../phone';
import { because } from '../refusal';
import { toOneLine } from '../typed-text';
import { GENDERS, REJECTION_REASONS } from '../user';
import { type Call, defineCall, idSchema } from './call';

const NOTE_MAX_LENGTH = 500;

const noteSchema = z
  .string()
  .overwrite(toOneLine)
  .max(NOTE_MAX_LENGTH, because('operator_note_too_long'));

export const rejectionSchema = z.object({
  reason: z.enum(REJECTION_REASONS, because('rejection_reason_missing')),
  note: noteSchema,
});

/** Where a page ended: the group of the list (open cases, say), and its last entry's time and id. */
const cursorSchema = z.object({ group: z.int().min(0), at: z.number(), id: idSchema });
const listSchema = z.object({ after: cursorSchema.nullable() });

export type Cursor = z.output<typeof cursorSchema>;
export type ListPage<Entry> = { entries: Entry[]; next: Cursor | null };
export type ListCall<Entry> = Call<typeof listSchema, ListPage<Entry>>;

export const GET_WORKLOAD = defineCall<Workload>()('getWorkload', 'operator', z.object({}));

/** Oldest first. */
export const LIST_SELFIES = defineCall<ListPage<QueuedSelfie>>()(
  'listSelfies',
  'operator',
  listSchema,
);

/** With no `rejection` it approves. `version` is that of the photo which the operator saw. */
export const DECIDE_SELFIE = defineCall()(
  'decideSelfie',
  'operator',
  z.object({ userId: idSchema, version: z.int(), rejection: rejectionSchema.nullable() }),
);

/** Open, then acknowledged, then closed; within each, newest first. */
export const LIST_SOS = defineCall<ListPage<SosEntry>>()('listSos', 'operator', listSchema);

export const ADVANCE_SOS = defineCall()(
  'advanceSos',
  'operator',
  z.object({ sosId: idSchema, status: z.enum(['acknowledged', 'closed']) }),
);

export const ADD_SOS_NOTE = defineCall()(
  'addSosNote',
  'operator',
  z.object({ sosId: idSchema, text: noteSchema.min(1, because('operator_note_missing')) }),
);

/** Open, then closed; within each, newest first. */
export const LIST_REPORTS = defineCall<ListPage<ReportEntry>>()(
  'listReports',
  'operator',
  listSchema,
);

export const CLOSE_REPORT = defineCall()(
  'closeReport',
  'operator',
  z.object({ reportId: idSchema }),
);

export const FIND_RIDER = defineCall<NumberRecord>()(
  'findRider',
  'operator',
  z.object({ phone: phoneSchema }),
);

/** A suspension belongs to the number, so it holds for whichever account uses it, now or later. */
export const SET_SUSPENSION = defineCall()(
  'setSuspension',
  'operator',
  z.object({ phone: phoneSchema, isSuspended: z.boolean() }),
);

export const CHANGE_GENDER = defineCall()(
  'changeGender',
  'operator',
  z.object({ userId: idSchema, gender: z.enum(GENDERS).nullable() }),
);
