import { count, eq, inArray, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { invites, pushTokens, sessions, users } from '../db/accounts';
import { cardViews } from '../db/card-views';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { favoriteAnswers } from '../db/favorite-answers';
import { favorites } from '../db/favorites';
import { hidingTexts } from '../db/hiding';
import { interviews } from '../db/hiring';
import { identities } from '../db/identity';
import { images } from '../db/images';
import { inboxMessages } from '../db/inbox';
import { blocks, disclosures, frozenCards, profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { messages, scouts } from '../db/scouts';
import { signatures } from '../db/signatures';
import { withTitle } from '../inbox/notices';
import { batchesOf, messagesIn, rowsOf, scoutsOf } from './batches';
import { listOf, lookUp, single, type Section } from './export-tables';

const companyOf = ({ companyId }: { companyId: PgColumn }) => ({
  company: lookUp(companies, companies.name, companyId),
});
const signerOf = ({ signatureId }: { signatureId: PgColumn }) => ({
  signedBy: lookUp(signatures, signatures.name, signatureId),
});
const asDataUrl = sql`'data:image/webp;base64,' || replace(encode(${images.bytes}, 'base64'), chr(10), '')`;
const photoOf = ({ photoId }: { photoId: PgColumn }) => ({ photo: lookUp(images, asDataUrl, photoId) });

const CARD = [
  'gradYear',
  'schoolOrEmployer',
  'jobTypes',
  'areas',
  'skills',
  'intro',
  'photoAfterAccept',
] as const;
const REPORT = ['target', 'createdAt', 'resolvedAt', 'outcome'] as const;

function inbox(isIncluded: (notice: typeof inboxMessages.$inferSelect) => boolean): Section {
  const { userId: owner, ordinal: order } = inboxMessages;
  return {
    owner,
    async *read(context, userId) {
      for await (const batch of batchesOf(context, {
        table: inboxMessages,
        where: eq(owner, userId),
        order,
      })) {
        const notices = batch.filter(isIncluded).map(withTitle);
        yield notices.map(({ kind, title, url, read, createdAt }) => ({ kind, title, url, read, createdAt }));
      }
    },
  };
}

const chatMessages: Section = {
  owner: scouts.seekerId,
  async *read(context, userId) {
    const { seq, from, text, createdAt } = messages;
    for await (const scout of rowsOf(context, scoutsOf(userId))) {
      const fields = { scoutId: sql`${scout.id}::text`, seq, from, ...signerOf(messages), text, createdAt };
      if (scout.lastSeq > 0) yield* batchesOf(context, messagesIn(scout), fields);
    }
  },
};

/** A seeker learns how many companies opened their card, never which. */
const viewsByDay: Section = {
  owner: cardViews.seekerId,
  async *read({ db }, userId) {
    const { day, seekerId } = cardViews;
    yield await db
      .select({ day, companies: count() })
      .from(cardViews)
      .where(eq(seekerId, userId))
      .groupBy(day)
      .orderBy(day);
  },
};

const ACCOUNT = [
  'id',
  'authId',
  'role',
  'notifications',
  'qrCode',
  'createdAt',
  'deletionRequestedAt',
] as const;
const DEVICES = {
  sessions: listOf(sessions, 'userId', ['lastUsedAt']),
  pushTokens: listOf(pushTokens, 'userId', ['platform', 'token']),
};

export const SEEKER_SECTIONS: Record<string, Section> = {
  account: single(listOf(users, 'id', [...ACCOUNT, 'suspendedAt'])),
  identity: single(listOf(identities, 'userId', ['fullName', 'email', 'phone', 'former'])),
  profile: single(
    listOf(
      profiles,
      'userId',
      ['publicCode', ...CARD, 'visible', 'hideFromEmployer', 'updatedAt'],
      photoOf(profiles),
    ),
  ),
  hiddenFrom: listOf(hidingTexts, 'seekerId', ['text', 'because']),
  blocks: listOf(blocks, 'seekerId', ['createdAt'], companyOf(blocks)),
  disclosures: listOf(
    disclosures,
    'seekerId',
    ['revealedAt', 'revokedAt', 'revokeReason', 'exportedAt'],
    companyOf(disclosures),
  ),
  cardsAsLastSeen: listOf(frozenCards, 'seekerId', [...CARD], {
    ...companyOf(frozenCards),
    ...photoOf(frozenCards),
  }),
  favoritedBy: listOf(favorites, 'seekerId', ['createdAt'], companyOf(favorites)),
  favoriteAnswers: listOf(favoriteAnswers, 'seekerId', ['answer', 'answeredAt'], companyOf(favoriteAnswers)),
  cardViews: viewsByDay,
  scouts: listOf(
    scouts,
    'seekerId',
    [
      'id',
      'position',
      'message',
      'terms',
      'status',
      'declineReason',
      'createdAt',
      'expiresAt',
      'respondedAt',
      'closedAt',
    ],
    { ...companyOf(scouts), ...signerOf(scouts) },
  ),
  messages: chatMessages,
  interviews: listOf(interviews, 'seekerId', [
    'scoutId',
    'status',
    'slots',
    'startsAt',
    'minutes',
    'place',
    'onlineUrl',
  ]),
  bookings: listOf(bookings, 'seekerId', ['ticketCode', 'status', 'createdAt'], {
    event: lookUp(events, events.title, bookings.eventId),
  }),
  reports: listOf(reports, 'reporterId', [...REPORT, 'reason']),
  inbox: inbox(() => true),
  ...DEVICES,
};

/** For every other account. Nothing here may come from, or be about, a seeker. */
export const RECRUITER_SECTIONS: Record<string, Section> = {
  account: single(listOf(users, 'id', [...ACCOUNT, 'recruiterName', 'joinedCompanyAt'], companyOf(users))),
  signatures: listOf(signatures, 'userId', ['name', 'title', 'inUse']),
  invites: listOf(invites, 'createdBy', ['expiresAt']),
  reports: listOf(reports, 'reporterId', [...REPORT], {
    reason: sql`case when ${inArray(reports.target, ['company', 'event'])} then ${reports.reason} end`,
  }),
  inbox: inbox(({ kind, type }) => kind === 'qrLink' || (kind === 'system' && type !== 'reportResolved')),
  ...DEVICES,
};
