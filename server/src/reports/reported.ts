import { id, typedCode } from '@job-scouting/contract/fields';
import type { ReportInput, ReportTarget } from '@job-scouting/contract/reports';
import { and, eq, exists, getTableColumns, not, or } from 'drizzle-orm';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { profiles } from '../db/profiles';
import type { reports } from '../db/reports';
import { messages, scouts } from '../db/scouts';
import { canOpenCard, gatedColumns, isGone } from '../disclosure/gate';
import { listedPositions } from '../disclosure/listed-positions';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { isPartyTo } from '../scouts/ownership';

type Reported = Pick<
  typeof reports.$inferInsert,
  'companyId' | 'seekerId' | 'scoutId' | 'messageId' | 'eventId' | 'content' | 'details'
>;
type Finder = (context: Context, actor: Actor, targetId: string) => Promise<Reported>;

const asId = (targetId: string) => found(id.safeParse(targetId).data);
const lines = (...texts: (string | null)[]) => texts.filter(Boolean).join('\n');

const FINDERS: Record<ReportTarget, Finder> = {
  async company({ db }, _actor, targetId) {
    const companyId = asId(targetId);
    const [row] = await db
      .select({ ...getTableColumns(companies), positions: listedPositions(companyId) })
      .from(companies)
      .where(eq(companies.id, companyId));
    const { name, description, culture, website, positions } = found(row);
    const titles = positions.map(({ title }) => title);
    return { companyId, content: description, details: lines(name, culture, website, ...titles) };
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
      .select({ seekerId: profiles.userId, card: gatedColumns(companyId, now()) })
      .from(profiles)
      .where(and(eq(profiles.publicCode, publicCode), known));
    const { seekerId, card } = found(row);
    const { intro, schoolOrEmployer, skills } = card.frozen ?? card;
    return { seekerId, content: intro, details: lines(schoolOrEmployer, skills.join(', ')) };
  },

  async message({ db }, actor, targetId) {
    const messageId = asId(targetId);
    const [row] = await db
      .select({ from: messages.from, content: messages.text, scout: scouts })
      .from(messages)
      .innerJoin(scouts, eq(scouts.conversationId, messages.conversationId))
      .where(and(eq(messages.id, messageId), isPartyTo(actor)));
    const { from, content, scout } = found(row);
    const author = from === 'seeker' ? { seekerId: scout.seekerId } : { companyId: scout.companyId };
    return { ...author, scoutId: scout.id, messageId, content };
  },

  async scout({ db }, actor, targetId) {
    const scoutId = asId(targetId);
    const [row] = await db
      .select()
      .from(scouts)
      .where(and(eq(scouts.id, scoutId), isPartyTo(actor)));
    const { companyId, position, message, terms } = found(row);
    return { companyId, scoutId, content: lines(position, message), details: terms?.place };
  },

  async event({ db }, _actor, targetId) {
    const eventId = asId(targetId);
    const [row] = await db
      .select()
      .from(events)
      .where(and(eq(events.id, eventId), events.wasPublished));
    const { companyId, title, description, place, onlineUrl } = found(row);
    return { companyId, eventId, content: lines(title, description), details: lines(place, onlineUrl) };
  },
};

/** Only what the reporter can see, so a report is no way to learn that something exists. */
export function findReported(context: Context, actor: Actor, { target, targetId }: ReportInput) {
  return FINDERS[target](context, actor, targetId);
}
