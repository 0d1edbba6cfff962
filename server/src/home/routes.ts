import { counts, dashboard, seekerHome, type Counts, type Dashboard } from '@job-scouting/contract/home';
import { SCOUT_STATUSES } from '@job-scouting/contract/scout-states';
import { and, eq, gt, inArray, not, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { favorites } from '../db/favorites';
import { inboxMessages } from '../db/inbox';
import { scouts } from '../db/scouts';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { hasBlocked } from '../disclosure/gate';
import { holdsSeat, isUpcoming, listEvents } from '../events/reading';
import { partyOf, type Actor } from '../platform/actors';
import type { Context } from '../platform/context';
import { only } from '../platform/errors';
import { route } from '../platform/routes';
import { currentStatus, isPartyTo } from '../scouts/reading';
import { readQuota } from '../scouts/sending';

const SHOWN = 5;

async function readCounts({ db, now }: Context, actor: Actor): Promise<Counts> {
  const { userId } = actor;
  const unread = scouts[`${partyOf(actor).side}Unread`];
  const mine = eq(scouts.seekerId, userId);
  const upcoming = db.select({ id: events.id }).from(events).where(isUpcoming(now()));
  return only(
    await db
      .select({
        unreadMessages: sql<number>`coalesce(sum(${unread}), 0)::int`,
        unreadInbox: db.$count(inboxMessages, and(eq(inboxMessages.userId, userId), not(inboxMessages.read))),
        newScouts: db.$count(scouts, and(mine, eq(currentStatus(now()), 'sent'))),
        scouts: db.$count(scouts, mine),
        newFavorites: db.$count(favorites, and(eq(favorites.seekerId, userId), not(favorites.seen))),
        favorites: db.$count(favorites, eq(favorites.seekerId, userId)),
        bookings: db.$count(
          bookings,
          and(eq(bookings.seekerId, userId), holdsSeat, inArray(bookings.eventId, upcoming)),
        ),
      })
      .from(scouts)
      .where(isPartyTo(actor)),
  );
}

async function featuredCompanies({ db, now, publicUrl }: Context, actor: Actor) {
  const soonest = db
    .select({ at: sql`min(${events.startsAt})` })
    .from(events)
    .where(
      and(eq(events.companyId, companies.id), eq(events.status, 'published'), gt(events.startsAt, now())),
    );
  const rows = await db
    .select(companyColumns)
    .from(companies)
    .where(
      and(
        eq(companies.verified, true),
        eq(companies.listed, true),
        not(hasBlocked(actor.userId, companies.id)),
      ),
    )
    .orderBy(sql`${soonest}`, companies.ordinal)
    .limit(SHOWN);
  return rows.map((row) => withLogoUrl(publicUrl, row));
}

export const homeRoutes = [
  route(
    'GET /me/counts',
    { summary: 'Badge and tab counts', access: 'account', reply: counts },
    ({ context, actor }) => readCounts(context, actor),
  ),
  route(
    'GET /me/home',
    { summary: "A seeker's Home", access: 'seeker', reply: seekerHome },
    async ({ context, actor }) => ({
      ...(await readCounts(context, actor)),
      upcomingEvents: (await listEvents(context, actor, { limit: SHOWN })).items,
      featuredCompanies: await featuredCompanies(context, actor),
    }),
  ),
  route(
    'GET /company/dashboard',
    { summary: "Your company's scouts, chats and events", access: 'recruiter', reply: dashboard },
    async ({ context, actor }) => {
      const status = currentStatus(context.now());
      const byStatus = Object.fromEntries(
        SCOUT_STATUSES.map((name) => [name, sql<number>`count(*) filter (where ${status} = ${name})::int`]),
      );
      const totals = only(
        await context.db
          .select({
            scouts: byStatus,
            unreadChats: sql<number>`count(*) filter (where ${scouts.companyUnread} > 0)::int`,
            unreadMessages: sql<number>`coalesce(sum(${scouts.companyUnread}), 0)::int`,
          })
          .from(scouts)
          .where(isPartyTo(actor)),
      );
      return {
        ...totals,
        scouts: totals.scouts as Dashboard['scouts'],
        upcomingEvents: (await listEvents(context, actor, { limit: SHOWN, companyId: actor.companyId }))
          .items,
        quota: await readQuota(context, actor.companyId),
      };
    },
  ),
];
