import * as z from 'zod';
import { clientId } from './client-id';
import { flag, httpsUrlOrEmpty, id, instant, instantInput, orNull, text, wholeNumber } from './fields';
import { LIMITS } from './limits';
import { SIDES } from './scout-states';
import { scout } from './scouts';

export const INTERVIEW_STATUSES = ['proposed', 'confirmed', 'cancelled'] as const;

export const interview = z.object({
  id,
  scoutId: id,
  status: z.enum(INTERVIEW_STATUSES),
  /** The proposed starts, earliest first. */
  slots: z.array(instant),
  /** The slot that the seeker chose. */
  startsAt: instant.nullable(),
  /** Its end or its cancellation, or while it is a proposal, its last slot. */
  currentUntil: instant,
  minutes: z.int(),
  place: z.string().nullable(),
  onlineUrl: z.string().nullable(),
  /** Null also when the closing of its thread cancelled it. */
  cancelledBy: z.enum(SIDES).nullable(),
  createdAt: instant,
});
export type Interview = z.output<typeof interview>;

/** The caller's next confirmed interview, and the next proposal that waits for the seeker. */
export const nextInterviews = z.object({ items: z.array(interview.extend({ scout })) });

export const interviewInput = z.object({
  slots: z
    .array(instantInput)
    .min(1, 'Propose at least one time')
    .max(LIMITS.interviewSlots, `Propose at most ${LIMITS.interviewSlots} times`),
  minutes: wholeNumber(5, LIMITS.interviewMinutes),
  place: orNull(text(LIMITS.place)),
  onlineUrl: orNull(httpsUrlOrEmpty),
  clientId,
});
export type InterviewInput = z.input<typeof interviewInput>;
export type InterviewValues = z.output<typeof interviewInput>;

export const slotChoice = z.object({ startsAt: instantInput });

/** `details` is off by default for a seeker, whose employer may read their calendar. */
export const calendarQuery = z.object({ details: flag.optional() });
export type CalendarQuery = z.output<typeof calendarQuery>;
