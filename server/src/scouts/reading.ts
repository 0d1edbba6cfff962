import { statusAt, type Side } from '@job-scouting/contract/scout-states';
import type { Scout, ScoutQuery } from '@job-scouting/contract/scouts';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { companies } from '../db/companies';
import { formerNames } from '../db/former-names';
import { profiles } from '../db/profiles';
import { messages, scouts } from '../db/scouts';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { gatedColumns, presentSeeker, type Value } from '../disclosure/gate';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { jsonOf, jsonRow, jsonRows } from '../platform/database/json';
import { limitParam, param, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { hiringColumn } from './candidates';
import { companyFilter } from './company-filters';
import { partyColumn } from './ownership';
import { authorOf, signatureOf } from './senders';
import { closingOf, currentStatus, isLastMessage } from './state';

/** A few are warning enough, and they begin with the name that sent the scout. */
const namesSinceSent = jsonRows({ name: formerNames.name, renamedAt: formerNames.renamedAt }, formerNames, {
  where: and(eq(formerNames.companyId, scouts.companyId), gte(formerNames.renamedAt, scouts.createdAt)),
  order: formerNames.ordinal,
  limit: 5,
});

/** For a query that has `scouts` in it. Null once the seeker is purged. */
export const scoutedSeeker = (companyId: Value, now: Value) =>
  jsonRow(gatedColumns(companyId, now), profiles, eq(profiles.userId, scouts.seekerId));

function selectScouts(db: Db, side: Side) {
  // From a parameter, what is asked about the company is looked up once for the whole page.
  const companyId = side === 'company' ? param('partyId') : scouts.companyId;
  const { seq, from, text, createdAt } = messages;
  const message = {
    seq,
    from,
    text,
    createdAt,
    ...(side === 'company' && { author: authorOf(messages.authorId) }),
  };
  return db
    .select({
      ordinal: scouts.ordinal,
      scout: jsonOf({
        id: scouts.id,
        status: scouts.status,
        position: scouts.position,
        message: scouts.message,
        terms: scouts.terms,
        sender: signatureOf(scouts.signatureId),
        conversationId: scouts.conversationId,
        createdAt: scouts.createdAt,
        expiresAt: scouts.expiresAt,
        respondedAt: scouts.respondedAt,
        declineReason: scouts.declineReason,
        withdrawnAt: scouts.withdrawnAt,
        ending: scouts.ending,
        closedAt: scouts.closedAt,
        closedBy: scouts.closedBy,
        formerNames: namesSinceSent,
        unreadCount: scouts[`${side}Unread`],
        ...(side === 'company' && { author: authorOf(scouts.recruiterId), hiring: hiringColumn }),
      }),
      company: jsonRow(companySummaryColumns, companies, eq(companies.id, companyId)),
      lastMessage: jsonRow(message, messages, and(sql`${scouts.lastSeq} > 0`, isLastMessage)),
      seeker: scoutedSeeker(companyId, param('now')),
    })
    .from(scouts);
}

const scoutById = prepared((db, side: Side) =>
  selectScouts(db, side).where(and(eq(scouts.id, param('id')), eq(partyColumn[side], param('partyId')))),
);

function selectPage(db: Db, { side, filtered }: { side: Side; filtered: boolean }, narrowed?: SQL) {
  return selectScouts(db, side)
    .where(
      and(
        eq(partyColumn[side], param('partyId')),
        lt(scouts.ordinal, param('before')),
        filtered ? sql`${currentStatus(param('now'))} = any(${param('status')}::text[])` : undefined,
        narrowed,
      ),
    )
    .orderBy(desc(scouts.ordinal))
    .limit(limitParam);
}

const scoutPage = prepared(selectPage);

type Row = Awaited<ReturnType<ReturnType<typeof scoutById>['execute']>>[number];

function present({ publicUrl }: Context, now: string, row: Row): Scout {
  const { scout, lastMessage, seeker } = row;
  const company = withLogoUrl(publicUrl, found(row.company));
  return Object.assign(scout, closingOf(scout, now), {
    status: statusAt(scout, now),
    lastMessage,
    company,
    seeker: presentSeeker(publicUrl, seeker, company.verified),
  });
}

export async function readScout(context: Context, actor: Actor, id: string): Promise<Scout> {
  const { side, partyId } = partyOf(actor);
  const now = context.now();
  const [row] = await scoutById(context.db, side).execute({ id, partyId, now });
  return present(context, now, found(row));
}

export async function listScouts(context: Context, actor: Actor, query: ScoutQuery) {
  const { side, partyId } = partyOf(actor);
  const now = context.now();
  const { status } = query;
  const shape = { side, filtered: status.length > 0 };
  const narrowed = await companyFilter(context, actor, query);
  const page = narrowed ? selectPage(context.db, shape, narrowed) : scoutPage(context.db, shape);
  return newestFirst(
    query,
    ({ before, limit }) => page.execute({ limit, before, partyId, now, status }),
    (row) => present(context, now, row),
  );
}
