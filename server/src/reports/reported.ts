import { id, typedCode } from '@job-scouting/contract/fields';
import type { ReportInput, ReportTarget } from '@job-scouting/contract/reports';
import { and, eq, exists, not, or } from 'drizzle-orm';
import { companies } from '../db/companies';
import { profiles } from '../db/profiles';
import { messages, scouts } from '../db/scouts';
import { canOpenCard, isGone } from '../disclosure/gate';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { isPartyTo } from '../scouts/reading';

type Finder = (
  context: Context,
  actor: Actor,
  targetId: string,
) => Promise<{ companyId?: string; seekerId?: string | null; messageId?: string } | undefined>;

const asId = (targetId: string) => found(id.safeParse(targetId).data);

const FINDERS: Record<ReportTarget, Finder> = {
  async company({ db }, _actor, targetId) {
    const [row] = await db
      .select({ companyId: companies.id })
      .from(companies)
      .where(eq(companies.id, asId(targetId)));
    return row;
  },

  async seeker({ db, now }, actor, targetId) {
    const companyId = found(actor.companyId);
    const publicCode = found(typedCode.safeParse(targetId).data);
    const ownScouts = db
      .select()
      .from(scouts)
      .where(and(eq(scouts.seekerId, profiles.userId), isPartyTo(actor)));
    const known = or(canOpenCard(companyId, now()), and(exists(ownScouts), not(isGone(companyId))));
    const [row] = await db
      .select({ seekerId: profiles.userId })
      .from(profiles)
      .where(and(eq(profiles.publicCode, publicCode), known));
    return row;
  },

  async message({ db }, actor, targetId) {
    const messageId = asId(targetId);
    const [row] = await db
      .select({ from: messages.from, seekerId: scouts.seekerId, companyId: scouts.companyId })
      .from(messages)
      .innerJoin(scouts, eq(scouts.conversationId, messages.conversationId))
      .where(and(eq(messages.id, messageId), isPartyTo(actor)));
    return (
      row &&
      (row.from === 'seeker'
        ? { messageId, seekerId: row.seekerId }
        : { messageId, companyId: row.companyId })
    );
  },
};

/** Only what the reporter can see, so a report is no way to learn that something exists. */
export async function findReported(context: Context, actor: Actor, { target, targetId }: ReportInput) {
  return found(await FINDERS[target](context, actor, targetId));
}
