import * as z from 'zod';
import { clientId } from './client-id';
import { id, instant, pageSize, requiredText, wholeNumber } from './fields';
import { LIMITS } from './limits';
import { CLOSE_REASONS, SIDES } from './scout-states';
import { signature } from './signatures';

const seq = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const message = z.object({
  id,
  conversationId: id,
  seq: z.int(),
  clientId: z.string().nullable(),
  from: z.enum(SIDES),
  /** Empty once its writer's data has been purged. */
  text: z.string(),
  createdAt: instant,
  /** The signature that a recruiter wrote it under. */
  sender: signature.nullable(),
  /** Which colleague wrote it, if that is known. A seeker never gets this key. */
  author: z.object({ id, name: z.string() }).nullish(),
});
export type Message = z.output<typeof message>;

export const messageQuery = z.object({ after: seq.optional(), before: seq.optional(), limit: pageSize });
export type MessageQuery = z.output<typeof messageQuery>;

export const messagePage = z.object({
  items: z.array(message),
  /** With `after`, newer messages remain; otherwise older ones do. */
  hasMore: z.boolean(),
  closed: z.boolean(),
  closeReason: z.enum(CLOSE_REASONS).nullable(),
  readSeq: z.object({ seeker: z.int(), company: z.int() }),
});
export type MessagePage = z.output<typeof messagePage>;

export const conversationRef = z.object({ conversationId: id });
export type ConversationRef = z.output<typeof conversationRef>;

export const sendInput = conversationRef.extend({
  text: requiredText(LIMITS.chatMessage),
  clientId,
});
export type SendInput = z.output<typeof sendInput>;

export const readInput = conversationRef.extend({ seq: seq.optional() });
export type ReadInput = z.output<typeof readInput>;
