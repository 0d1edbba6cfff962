import type { Counts, Dashboard } from '@job-scouting/contract/home';
import { SCOUT_STATUSES, type Side } from '@job-scouting/contract/scout-states';
import { and, eq, exists, not, sql } from 'drizzle-orm';
import { bookings, events } from '../db/events';
import { inboxMessages } from '../db/inbox';
import { scouts } from '../db/scouts';
import { holdsSeat, isUpcoming } from '../events/reading';
import { favoritedByCounts } from '../favorites/favorited-by';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { only } from '../platform/errors';
import { partyColumn } from '../scouts/ownership';
import { currentStatus } from '../scouts/state';

const status = currentStatus(param('now'));
const unreadMessages = (side: Side) => sql<number>`coalesce(sum(${scouts[`${side}Unread`]}), 0)::int`;

const badgeCounts = prepared((db, side: Side) => {
  const userId = param('userId');
  const mine = eq(scouts.seekerId, userId);
  const upcoming = db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.id, bookings.eventId), isUpcoming(param('now'))));
  const favorites = favoritedByCounts(db);
  const chats = db
    .select({ unread: unreadMessages(side).as('unread') })
    .from(scouts)
    .where(eq(partyColumn[side], param('partyId')))
    .as('chat_counts');
  return db
    .select({
      unreadMessages: chats.unread,
      unreadInbox: db.$count(inboxMessages, and(eq(inboxMessages.userId, userId), not(inboxMessages.read))),
      newScouts: db.$count(scouts, and(mine, eq(status, 'sent'))),
      scouts: db.$count(scouts, mine),
      newFavorites: favorites.unseen,
      favorites: favorites.shown,
      dismissedFavorites: favorites.dismissed,
      bookings: db.$count(bookings, and(eq(bookings.seekerId, userId), holdsSeat, exists(upcoming))),
    })
    .from(chats)
    .crossJoin(favorites);
});

export async function readCounts({ db, now }: Context, actor: Actor): Promise<Counts> {
  const { side, partyId } = partyOf(actor);
  return only(await badgeCounts(db, side).execute({ userId: actor.userId, partyId, now: now() }));
}

const scoutTotals = prepared((db) =>
  db
    .select({
      scouts: Object.fromEntries(
        SCOUT_STATUSES.map((name) => [name, sql<number>`count(*) filter (where ${status} = ${name})::int`]),
      ),
      unreadChats: sql<number>`count(*) filter (where ${scouts.companyUnread} > 0)::int`,
      unreadMessages: unreadMessages('company'),
    })
    .from(scouts)
    .where(eq(scouts.companyId, param('companyId'))),
);

export async function readScoutTotals({ db, now }: Context, companyId: string) {
  const totals = only(await scoutTotals(db).execute({ companyId, now: now() }));
  return { ...totals, scouts: totals.scouts as Dashboard['scouts'] };
}
