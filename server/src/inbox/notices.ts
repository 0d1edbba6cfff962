import type { InboxKind, InboxTarget, NotificationToggles } from '@job-scouting/contract/inbox';
import type { inboxMessages } from '../db/inbox';
import { MODERATION_NOTICES } from './moderation-notices';

export interface NoticeDefinition {
  kind: InboxKind;
  /** The screen that its `targetId` opens. */
  target?: InboxTarget;
  /** The toggle that can stop its push. */
  toggle?: keyof NotificationToggles;
  title: (values: never) => string;
}

/** The other side of a scout: a company's name, or a seeker's public code. */
export type Other = { other: string };
type OfCompany = { company: string };
type OfEvent = { event: string };

const scout = { kind: 'scout', target: 'scout', toggle: 'scouts' } as const;
const chat = { kind: 'scout', target: 'chat', toggle: 'messages' } as const;
const hiring = { kind: 'scout', target: 'chat', toggle: 'scouts' } as const;
const event = { kind: 'system', target: 'event', toggle: 'events' } as const;

/** The wording of every notice. Rows store the key and the values, so neither may be renamed. */
export const NOTICES = {
  scoutSent: { ...scout, title: ({ other }: Other) => `${other} sent you a scout` },
  scoutOpened: { ...scout, title: ({ other }: Other) => `${other} opened your scout` },
  scoutAccepted: { ...scout, title: ({ other }: Other) => `${other} accepted your scout` },
  scoutDeclined: { ...scout, title: ({ other }: Other) => `${other} declined your scout` },
  scoutWithdrawn: { ...scout, title: ({ other }: Other) => `${other} withdrew its scout` },
  scoutExpiring: { ...scout, title: ({ other }: Other) => `The scout from ${other} expires within two days` },
  sentScoutExpired: { ...scout, title: ({ other }: Other) => `Your scout to ${other} expired` },
  scoutExpired: { ...scout, title: ({ other }: Other) => `The scout from ${other} has expired` },

  conversationFinished: { ...chat, title: ({ other }: Other) => `${other} ended the conversation` },
  companyGone: {
    ...chat,
    title: ({ other }: Other) => `${other} is no longer recruiting here, so your conversation is closed`,
  },
  newMessage: { ...chat, title: ({ other }: Other) => `New message from ${other}` },

  interviewProposed: { ...hiring, title: ({ other }: Other) => `${other} proposed times for an interview` },
  interviewConfirmed: { ...hiring, title: ({ other }: Other) => `${other} chose a time for the interview` },
  interviewCancelled: { ...hiring, title: ({ other }: Other) => `The interview with ${other} is cancelled` },
  interviewInADay: { ...hiring, title: ({ other }: Other) => `Within 24 hours: interview with ${other}` },
  interviewInAnHour: { ...hiring, title: ({ other }: Other) => `Within an hour: interview with ${other}` },
  candidateAssigned: { ...hiring, title: ({ other }: Other) => `A colleague made you the owner of ${other}` },

  favorited: {
    kind: 'favorite',
    target: 'company',
    toggle: 'favorites',
    title: ({ company }: OfCompany) => `${company} favorited you`,
  },
  seekerInterested: {
    kind: 'favorite',
    target: 'interested',
    toggle: 'favorites',
    title: ({ other }: Other) => `${other} is interested in your company`,
  },

  eventMoved: { ...event, title: ({ event }: OfEvent) => `The time or place has changed: ${event}` },
  eventCancelled: { ...event, title: ({ event }: OfEvent) => `Cancelled: ${event}` },
  eventReminder: {
    ...event,
    kind: 'eventReminder',
    title: ({ event }: OfEvent) => `Within 24 hours: ${event}`,
  },

  qrLink: { kind: 'qrLink', title: ({ source }: { source: string }) => `Your link from ${source}` },

  companyVerified: { kind: 'system', title: () => 'Your company is verified. You can now send scouts.' },
  companyUnverified: { kind: 'system', title: () => 'Your company is no longer verified.' },
  ...MODERATION_NOTICES,
} satisfies Record<string, NoticeDefinition>;

export type NoticeType = keyof typeof NOTICES;

export type NoticeValues<Type extends NoticeType> = (typeof NOTICES)[Type]['title'] extends (
  values: infer Values,
) => string
  ? Values
  : never;

type Stored = Pick<typeof inboxMessages.$inferSelect, 'type' | 'values' | 'title'>;

/** A row without a type keeps the sentence that it was stored with. */
export function withTitle<Row extends Stored>(row: Row): Row {
  const definition: NoticeDefinition | undefined = NOTICES[row.type as NoticeType];
  return definition ? Object.assign(row, { title: definition.title(row.values as never) }) : row;
}
