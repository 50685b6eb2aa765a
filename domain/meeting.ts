import { z } from 'zod';

import { because } from './refusal';
import { toOneLine } from './typed-text';

const NOTE_MAX_LENGTH = 200;
const PLATE_MAX_LENGTH = 40;

export const meetingNoteSchema = z.object({
  note: z.string().overwrite(toOneLine).max(NOTE_MAX_LENGTH, because('note_too_long')),
  plate: z.string().overwrite(toOneLine).max(PLATE_MAX_LENGTH, because('plate_too_long')),
});

export type MeetingNote = z.output<typeof meetingNoteSchema>;
