import { one } from '@job-scouting/contract/changes';
import type { PageQuery } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import { and, desc, eq, lt } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { profiles } from '../db/profiles';
import { passes } from '../db/search';
import { canOpenCard } from '../disclosure/gate';
import { lockSeeker } from '../disclosure/seekers';
import type { Recruiter } from '../platform/access/actors';
import type { Context, Transaction } from '../platform/context';
import { refusal } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { changed, rooms } from '../platform/realtime/announcements';
import { withCards } from './cards';

const passOf = (companyId: string, seekerId: string) =>
  and(eq(passes.companyId, companyId), eq(passes.seekerId, seekerId));

/** To the company alone: the seeker never learns of a pass. */
function announcePass(tx: Transaction, companyId: string, publicCode: string, passed: boolean) {
  // An undo can bring the seeker back into any search, and not only into those that show them now.
  const reach = passed ? one('passes', publicCode) : 'passes';
  tx.announce(changed(rooms.company(companyId), reach, { patch: 'card', publicCode, marks: { passed } }));
}

export async function addPass(tx: Transaction, companyId: string, publicCode: string): Promise<void> {
  await lockCompany(tx.db, companyId);
  const { seekerId } = await lockSeeker(tx, companyId, publicCode);
  if (await tx.db.$count(passes, passOf(companyId, seekerId))) return;
  if ((await tx.db.$count(passes, eq(passes.companyId, companyId))) >= LIMITS.passes)
    throw refusal('PASS_LIMIT');
  await tx.db.insert(passes).values({ companyId, seekerId, createdAt: tx.now() });
  announcePass(tx, companyId, publicCode, true);
}

export async function removePass(tx: Transaction, companyId: string, publicCode: string): Promise<void> {
  const { seekerId } = await lockSeeker(tx, companyId, publicCode);
  const removed = await tx.db.delete(passes).where(passOf(companyId, seekerId)).returning();
  if (removed.length > 0) announcePass(tx, companyId, publicCode, false);
}

export async function listPasses(context: Context, actor: Recruiter, query: PageQuery) {
  const page = await newestFirst(
    query,
    ({ before, limit }) =>
      context.db
        .select({ seekerId: passes.seekerId, ordinal: passes.ordinal, createdAt: passes.createdAt })
        .from(passes)
        .innerJoin(profiles, eq(profiles.userId, passes.seekerId))
        .where(
          and(
            eq(passes.companyId, actor.companyId),
            lt(passes.ordinal, before),
            canOpenCard(actor.companyId, context.now()),
          ),
        )
        .orderBy(desc(passes.ordinal))
        .limit(limit),
    (pass) => pass,
  );
  const cards = await withCards(context, actor, page.items, 'openable');
  return { ...page, items: cards.map(({ item, card }) => ({ ...card, createdAt: item.createdAt })) };
}
