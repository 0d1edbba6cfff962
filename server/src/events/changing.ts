import { one } from '@job-scouting/contract/changes';
import { eventRefusal } from '@job-scouting/contract/event-rules';
import { and, eq, type SQL } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { hasBlocked } from '../disclosure/gate';
import type { Transaction } from '../platform/context';
import { found, refusal } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';
import { holdsSeat } from './reading';

export function lockEvents(tx: Transaction, which: SQL | undefined) {
  return tx.db.select().from(events).where(which).orderBy(events.id).for('no key update');
}

export async function lockOwnEvent(tx: Transaction, companyId: string, id: string): Promise<EventRow> {
  return found((await lockEvents(tx, and(eq(events.id, id), eq(events.companyId, companyId))))[0]);
}

export function requireChangeable(tx: Transaction, event: EventRow): void {
  const code = eventRefusal(event, tx.now());
  if (code) throw refusal(code);
}

interface Guest {
  id: string;
  /** They have blocked the host. */
  blocked: boolean;
}

/** Shows the change on every guest's screens. Returns the guests. */
export async function updateEvent(tx: Transaction, event: EventRow, values: Partial<EventRow>) {
  await tx.db
    .update(events)
    .set({ ...values, revision: event.revision + 1 })
    .where(eq(events.id, event.id));
  const seats = await tx.db
    .select({ id: bookings.seekerId, blocked: hasBlocked(bookings.seekerId, events.companyId) })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(and(eq(events.id, event.id), holdsSeat));
  const guestRooms = seats.flatMap(({ id }) => (id ? rooms.user(id) : []));
  tx.announce(changed([rooms.company(event.companyId), ...guestRooms], one('events', event.id)));
  return seats.flatMap(({ id, blocked }): Guest[] => (id ? [{ id, blocked }] : []));
}

export const everyGuest = (guests: Guest[]) => ({ userIds: guests.map(({ id }) => id) });

/** Those whom the host's own changes may reach. */
export const unlessBlocking = (guests: Guest[]) => everyGuest(guests.filter(({ blocked }) => !blocked));

/** A guest has one notice of an event's changes, which each later one replaces. */
export function changeNotice({ id, title }: Pick<EventRow, 'id' | 'title'>) {
  return { values: { event: title }, targetId: id, subject: `event:${id}` };
}
