import type { CompanyScoutFilters } from '@job-scouting/contract/hiring';
import { and, eq, gte, inArray, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { candidates } from '../db/hiring';
import { messages, scouts } from '../db/scouts';
import { isKnownAs } from '../disclosure/find-scouted';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { hasOpenThread, isLastMessage } from './state';

const hasCandidate = (which: SQL) =>
  sql`exists (select from ${candidates} where ${and(eq(candidates.scoutId, scouts.id), which)})`;

const isOwnedBy = (userId: string) => hasCandidate(eq(candidates.ownerId, userId));

/** `offset 0` keeps it one look-up for each scout, where the planner might hash every message. */
const lastMessageIs = (which: SQL) =>
  sql`exists (select from ${messages} where ${and(isLastMessage, which)} offset 0)`;

function awaitsReply(now: string) {
  const acceptedLast = and(
    eq(scouts.status, 'accepted'),
    not(lastMessageIs(gte(messages.createdAt, scouts.respondedAt))),
  );
  return and(hasOpenThread(now), or(lastMessageIs(eq(messages.from, 'seeker')), acceptedLast));
}

/** A condition on `scouts`. A seeker's list is never narrowed. */
export async function companyFilter(context: Context, actor: Actor, filters: CompanyScoutFilters) {
  const { companyId, userId } = actor;
  if (!companyId) return undefined;
  const { stage, ownerId, mine, waiting, q } = filters;
  return and(
    stage.length > 0 ? hasCandidate(inArray(candidates.stage, stage)) : undefined,
    ownerId ? isOwnedBy(ownerId) : undefined,
    mine
      ? or(isOwnedBy(userId), and(eq(scouts.recruiterId, userId), ne(scouts.status, 'accepted')))
      : undefined,
    waiting ? awaitsReply(context.now()) : undefined,
    q ? await isKnownAs(context, companyId, q) : undefined,
  );
}
