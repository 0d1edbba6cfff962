import * as z from 'zod';
import { id, instant, requiredText } from './fields';

export const INBOX_KINDS = ['qrLink', 'scout', 'favorite', 'eventReminder', 'system'] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

/** The screen that `targetId` opens. For both `scout` and `chat` it is the scout's id. `interested` has none. */
export const INBOX_TARGETS = ['scout', 'chat', 'company', 'event', 'interested'] as const;
export type InboxTarget = (typeof INBOX_TARGETS)[number];

export const inboxMessage = z.object({
  id,
  userId: id,
  kind: z.enum(INBOX_KINDS),
  /** Which notice it is, such as `scoutSent`. Null on one stored before notices had types. */
  type: z.string().nullable(),
  title: z.string(),
  url: z.string().nullable(),
  target: z.enum(INBOX_TARGETS).nullable(),
  targetId: id.nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxMessage = z.output<typeof inboxMessage>;

/** A toggle stops the push. The Inbox holds every notice regardless. */
export const notificationToggles = z.object({
  scouts: z.boolean(),
  messages: z.boolean(),
  favorites: z.boolean(),
  events: z.boolean(),
});
export type NotificationToggles = z.output<typeof notificationToggles>;

export const pushTokenInput = z.object({ token: requiredText(500), platform: requiredText(20) });
export type PushTokenInput = z.output<typeof pushTokenInput>;
