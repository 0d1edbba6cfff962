import * as z from 'zod';
import { message } from './chat';
import { companySummary } from './companies';
import { id, instant, pageQuery, repeated, requiredText, typedCode } from './fields';
import { LIMITS } from './limits';
import { seeker } from './profiles';
import { CLOSE_REASONS, SCOUT_STATUSES } from './scout-states';

const status = z.enum(SCOUT_STATUSES);

/** The latest scout between a company and a seeker, as shown on a card. */
export const scoutSummary = z.object({ id, status, position: z.string(), expiresAt: instant });
export type ScoutSummary = z.output<typeof scoutSummary>;

export const scout = scoutSummary.extend({
  message: z.string(),
  conversationId: id,
  createdAt: instant,
  respondedAt: instant.nullable(),
  closeReason: z.enum(CLOSE_REASONS).nullable(),
  /** Messages from the other side that the caller's side has not read. */
  unreadCount: z.int(),
  lastMessage: message.pick({ seq: true, from: true, text: true, createdAt: true }).nullable(),
  company: companySummary,
  /** What the company gets, also when the seeker asks. Null is shown as "Deleted user". */
  seeker: seeker.nullable(),
});
export type Scout = z.output<typeof scout>;

export const scoutInput = z.object({
  publicCode: typedCode,
  position: requiredText(LIMITS.title),
  message: requiredText(LIMITS.scoutMessage),
});
export type ScoutInput = z.output<typeof scoutInput>;

/** Latest scout or message first. Several states are alternatives. */
export const scoutQuery = pageQuery.extend({ status: repeated(status) });
export type ScoutQuery = z.output<typeof scoutQuery>;

export const scoutQuota = z.object({ limit: z.int(), left: z.int(), resetsAt: instant });
export type ScoutQuota = z.output<typeof scoutQuota>;
