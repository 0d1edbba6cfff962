import * as z from 'zod';
import { id, instant, instantInput } from './fields';
import { INBOX_TARGETS, inboxMessage } from './inbox';

export const pushQuery = z.object({ since: instantInput.optional() });

export const pushes = z.object({
  /** Oldest first. `createdAt` is when each was pushed, as in `inbox:new`. */
  items: z.array(inboxMessage),
  /** For the next call. It overlaps this one, so a device remembers what it has shown. */
  since: instant,
});
export type Pushes = z.output<typeof pushes>;

/** A notice that the server will send `at` that time, so that a phone can schedule it for itself. */
const reminder = z.object({
  type: z.string(),
  title: z.string(),
  target: z.enum(INBOX_TARGETS),
  targetId: id,
  at: instant,
  /** When the event or interview starts, or the scout expires. */
  dueAt: instant,
});
export type Reminder = z.output<typeof reminder>;

export const reminders = z.object({ items: z.array(reminder) });
