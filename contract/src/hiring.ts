import * as z from 'zod';
import { clientId } from './client-id';
import { flag, id, instant, repeated, requiredText, text } from './fields';
import { LIMITS } from './limits';
import { DECLINE_REASONS } from './scout-states';

export const STAGES = ['talking', 'interviewing', 'offer', 'hired', 'notHired'] as const;
export type Stage = (typeof STAGES)[number];

const stage = z.enum(STAGES);

/** An accepted scout's place in the company's process. No seeker gets it. */
export const hiring = z.object({ stage, ownerId: id.nullable(), ownerName: z.string().nullable() });
export type Hiring = z.output<typeof hiring>;

export const hiringInput = hiring.pick({ stage: true, ownerId: true }).partial();
export type HiringInput = z.output<typeof hiringInput>;

/** Filters of `GET /scouts` that are ignored for a seeker. */
export const companyScoutFilters = z.object({
  stage: repeated(stage),
  ownerId: id.optional(),
  /** The caller owns it, or sent it and it has not been accepted. */
  mine: flag.optional(),
  /** The thread is open, and the seeker's message or acceptance is the last thing in it. */
  waiting: flag.optional(),
  /** The start of a public code, or words of a name whose reveal stands. */
  q: text(LIMITS.searchText).optional(),
});
export type CompanyScoutFilters = z.output<typeof companyScoutFilters>;

export const noteInput = z.object({ text: requiredText(LIMITS.note) });

export const newNote = noteInput.extend({ clientId });

export const note = z.object({
  id,
  text: z.string(),
  /** Null once their account has been purged. */
  author: z.object({ id, name: z.string() }).nullable(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Note = z.output<typeof note>;

export const FUNNEL_STEPS = ['sent', 'opened', 'accepted', 'interviewed', 'hired'] as const;

export const funnel = z.object({
  /** The most recently used first. */
  positions: z.array(z.object({ position: z.string(), steps: z.record(z.enum(FUNNEL_STEPS), z.int()) })),
  /** The commonest first. A null reason is a decline without one. */
  declines: z.array(z.object({ reason: z.enum(DECLINE_REASONS).nullable(), count: z.int() })),
});
export type Funnel = z.output<typeof funnel>;
