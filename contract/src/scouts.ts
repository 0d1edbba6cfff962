import * as z from 'zod';
import { message } from './chat';
import { clientId } from './client-id';
import { companySummary } from './companies';
import { id, instant, pageQuery, repeated, requiredText, typedCode } from './fields';
import { companyScoutFilters, hiring } from './hiring';
import { LIMITS } from './limits';
import { seeker } from './profiles';
import { CLOSE_REASONS, DECLINE_REASONS, SCOUT_STATUSES, SIDES } from './scout-states';
import { signature } from './signatures';
import { terms, termsInput } from './terms';

const status = z.enum(SCOUT_STATUSES);

const scoutState = z.object({
  id,
  status,
  position: z.string(),
  expiresAt: instant,
  closeReason: z.enum(CLOSE_REASONS).nullable(),
});

/** The latest scout between a company and a seeker, as shown on a card. */
export const scoutSummary = scoutState.extend({
  /** After two declines: when the company may send the next one. */
  waitUntil: instant.nullable(),
});
export type ScoutSummary = z.output<typeof scoutSummary>;

export const scout = scoutState.extend({
  message: z.string(),
  terms: terms.nullable(),
  sender: signature.nullable(),
  author: message.shape.author,
  conversationId: id,
  createdAt: instant,
  respondedAt: instant.nullable(),
  declineReason: z.enum(DECLINE_REASONS).nullable(),
  closedAt: instant.nullable(),
  /** Null while the thread is open, and when the scout expired. */
  closedBy: z.enum(SIDES).nullable(),
  /** Messages from the other side that the caller's side has not read. */
  unreadCount: z.int(),
  lastMessage: message.pick({ seq: true, from: true, text: true, createdAt: true, author: true }).nullable(),
  company: companySummary,
  /** The names that the company has given up since it sent this, oldest first. */
  formerNames: z.array(z.object({ name: z.string(), renamedAt: instant })),
  /** What the company gets, also when the seeker asks. Null is shown as "Deleted user". */
  seeker: seeker.nullable(),
  /** For the company alone, and null until the scout is accepted. */
  hiring: hiring.nullable().optional(),
});
export type Scout = z.output<typeof scout>;

export const scoutInput = z.object({
  publicCode: typedCode,
  position: requiredText(LIMITS.title),
  message: requiredText(LIMITS.scoutMessage),
  terms: termsInput.nullish(),
  clientId,
});
export type ScoutInput = z.output<typeof scoutInput>;

export const declineInput = z.object({ reason: z.enum(DECLINE_REASONS).nullish() }).nullish();

/** `hideName` is for the seeker: it also takes their name and contacts back from the company. */
export const endInput = z.object({ hideName: z.boolean().optional() }).nullish();

/** Latest scout, acceptance or message first. Several states are alternatives. */
export const scoutQuery = pageQuery.extend({ status: repeated(status), ...companyScoutFilters.shape });
export type ScoutQuery = z.output<typeof scoutQuery>;

export const scoutQuota = z.object({ limit: z.int(), left: z.int(), resetsAt: instant });
export type ScoutQuota = z.output<typeof scoutQuota>;
