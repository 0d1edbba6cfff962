import type { Terms } from '@job-scouting/contract/terms';
import type { PgTable } from 'drizzle-orm/pg-core';
import { bookings } from '../db/events';
import { candidates } from '../db/hiring';
import { inboxMessages } from '../db/inbox';
import { positions } from '../db/positions';
import { reports } from '../db/reports';
import { messages, scouts } from '../db/scouts';
import { savedSearches } from '../db/search';
import type { Redact } from './redact';

type Rewrite<Value> = (value: Value, redact: Redact) => Value;
type Rewrites<Row> = { [Column in keyof Row]: Rewrite<Row[Column]> };

/** What a purge does to a row that outlives the account. */
export interface Retention<Table extends PgTable = PgTable> {
  table: Table;
  rewrites: Partial<Rewrites<Table['$inferSelect']>>;
}

/**
 * Each column is either listed as one that may stay or given a rewrite, so a new column does not compile until
 * someone has decided. A column that refers to the account stays only until its foreign key empties it.
 */
function retention<Table extends PgTable, Stays extends keyof Table['$inferSelect']>(
  table: Table,
  { rewrites }: { stays: readonly Stays[]; rewrites: NoInfer<Rewrites<Omit<Table['$inferSelect'], Stays>>> },
) {
  return { table, rewrites } as Retention<Table>;
}

const redacted: Rewrite<string> = (text, redact) => redact(text);
const redactedWithin = <Json>(json: Json, redact: Redact): Json =>
  JSON.parse(JSON.stringify(json), (_key, value) => (typeof value === 'string' ? redact(value) : value));
const blank = () => '';
const absent = () => null;

const redactedTerms: Rewrite<Terms | null> = (terms, redact) => {
  if (!terms) return null;
  const { payMin, payMax, currency, payPeriod, employment, workStyle, place } = terms;
  const stays = { payMin, payMax, currency, payPeriod, employment, workStyle };
  return { ...stays, place: place && redact(place) } satisfies Record<keyof Terms, unknown>;
};

const MESSAGE_FRAME = [
  'id',
  'conversationId',
  'seq',
  'from',
  'authorId',
  'signatureId',
  'createdAt',
] as const;
const REPORT_FRAME = [
  ...(['id', 'ordinal', 'target', 'createdAt', 'resolvedAt', 'outcome'] as const),
  ...(['reporterId', 'companyId', 'seekerId', 'scoutId', 'messageId', 'eventId'] as const),
];

export const RETENTION = {
  scout: retention(scouts, {
    stays: [
      ...([
        'id',
        'ordinal',
        'companyId',
        'seekerId',
        'recruiterId',
        'signatureId',
        'conversationId',
      ] as const),
      ...(['status', 'opened', 'declineReason', 'expiryWarned', 'ending', 'closedBy'] as const),
      ...(['createdAt', 'expiresAt', 'respondedAt', 'withdrawnAt', 'closedAt'] as const),
      ...(['lastSeq', 'seekerReadSeq', 'companyReadSeq', 'seekerUnread', 'companyUnread'] as const),
      ...(['seekerNotified', 'companyNotified', 'unanswered', 'unansweredFrom', 'unansweredSince'] as const),
    ],
    rewrites: { position: redacted, message: redacted, terms: redactedTerms },
  }),
  companyMessage: retention(messages, {
    stays: [...MESSAGE_FRAME, 'clientId'],
    rewrites: { text: redacted },
  }),
  ownMessage: retention(messages, { stays: MESSAGE_FRAME, rewrites: { text: blank, clientId: absent } }),
  companyNotice: retention(inboxMessages, {
    stays: [
      ...(['id', 'ordinal', 'userId', 'kind', 'type', 'url', 'target', 'targetId'] as const),
      ...(['read', 'createdAt', 'pushedAt', 'pushDue'] as const),
    ],
    rewrites: {
      title: redacted,
      values: redactedWithin,
      subject: absent,
    },
  }),
  reportOnThem: retention(reports, {
    stays: REPORT_FRAME,
    rewrites: { content: blank, details: blank, reason: redacted },
  }),
  reportOnTheirThread: retention(reports, {
    stays: REPORT_FRAME,
    rewrites: { content: redacted, details: redacted, reason: redacted },
  }),
  ownOpenReport: retention(reports, {
    stays: [...REPORT_FRAME, 'content', 'details'],
    rewrites: { reason: blank },
  }),
  position: retention(positions, {
    stays: ['id', 'ordinal', 'companyId', 'listed'],
    rewrites: { title: redacted, message: redacted, terms: redactedTerms },
  }),
  savedSearch: retention(savedSearches, {
    stays: ['id', 'ordinal', 'companyId', 'seenVerified', 'seenUnverified'],
    rewrites: { name: redacted, query: redactedWithin },
  }),
  // Nothing rewrites these two. They are listed so that a new column needs a decision.
  booking: retention(bookings, {
    stays: ['id', 'ordinal', 'eventId', 'seekerId', 'ticketCode', 'status', 'reminded', 'createdAt'],
    rewrites: {},
  }),
  candidate: retention(candidates, { stays: ['scoutId', 'stage', 'ownerId', 'interviewed'], rewrites: {} }),
};
