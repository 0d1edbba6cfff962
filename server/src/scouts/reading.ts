import { statusAt, type Side } from '@job-scouting/contract/scout-states';
import type { Scout, ScoutQuery } from '@job-scouting/contract/scouts';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { companies } from '../db/companies';
import { formerNames } from '../db/former-names';
import { profiles } from '../db/profiles';
import { messages, scouts } from '../db/scouts';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import { gatedColumns, presentSeeker, type GatedRow } from '../disclosure/gate';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, param, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { hiringColumn } from './candidates';
import { companyFilter } from './company-filters';
import { authorOf, signatureOf } from './senders';
import { closingOf, currentStatus } from './state';

export const partyColumn = { seeker: scouts.seekerId, company: scouts.companyId };

export function isPartyTo(actor: Actor) {
  const { side, partyId } = partyOf(actor);
  return eq(partyColumn[side], partyId);
}

/** A few are warning enough, and they begin with the name that sent the scout. */
const namesSinceSent = sql`select coalesce(json_agg(renamed), '[]') from (
  select ${formerNames.name}, to_char(${formerNames.renamedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "renamedAt"
  from ${formerNames} where ${formerNames.companyId} = ${scouts.companyId} and ${formerNames.renamedAt} >= ${scouts.createdAt}
  order by ${formerNames.ordinal} limit 5) as renamed`;

function selectScouts(db: Db, side: Side) {
  return db
    .select({
      ordinal: scouts.ordinal,
      scout: {
        id: scouts.id,
        status: scouts.status,
        position: scouts.position,
        message: scouts.message,
        terms: scouts.terms,
        sender: signatureOf(scouts.signatureId),
        ...(side === 'company' && { author: authorOf(scouts.recruiterId) }),
        conversationId: scouts.conversationId,
        createdAt: scouts.createdAt,
        expiresAt: scouts.expiresAt,
        respondedAt: scouts.respondedAt,
        declineReason: scouts.declineReason,
        withdrawnAt: scouts.withdrawnAt,
        ending: scouts.ending,
        closedAt: scouts.closedAt,
        closedBy: scouts.closedBy,
        formerNames: sql<Scout['formerNames']>`(${namesSinceSent})`,
        unreadCount: scouts[`${side}Unread`],
        ...(side === 'company' && { hiring: hiringColumn }),
      },
      company: companySummaryColumns,
      lastMessage: {
        seq: messages.seq,
        from: messages.from,
        text: messages.text,
        createdAt: messages.createdAt,
        ...(side === 'company' && { author: authorOf(messages.authorId) }),
      },
      seeker: gatedColumns(companies.id, param('now')),
    })
    .from(scouts)
    .innerJoin(companies, eq(companies.id, scouts.companyId))
    .leftJoin(profiles, eq(profiles.userId, scouts.seekerId))
    .leftJoin(
      messages,
      and(eq(messages.conversationId, scouts.conversationId), eq(messages.seq, scouts.lastSeq)),
    );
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

function present({ publicUrl }: Context, now: string, { scout, company, lastMessage, seeker }: Row): Scout {
  return Object.assign(scout, closingOf(scout, now), {
    status: statusAt(scout, now),
    lastMessage,
    company: withLogoUrl(publicUrl, company),
    seeker: presentSeeker(publicUrl, seeker as GatedRow | null, company.verified),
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
