import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { EventValues } from '@job-scouting/contract/events';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { notify } from '../inbox/notify';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found, invalid, only, refusal } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { holdsSeat } from './reading';

const TIME_AND_PLACE = ['startsAt', 'endsAt', 'mode', 'place', 'onlineUrl'] as const;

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

function requireFutureStart(tx: Transaction, { startsAt }: { startsAt: string }): void {
  if (startsAt <= tx.now()) throw invalid({ startsAt: 'Choose a time in the future' });
}

async function guestsOf(tx: Transaction, event: EventRow): Promise<string[]> {
  const guests = await tx.db
    .select({ id: bookings.seekerId })
    .from(bookings)
    .where(and(eq(bookings.eventId, event.id), holdsSeat));
  return guests.flatMap(({ id }) => id ?? []);
}

/** Every change reaches the guests' screens, and one with a `notice` also their Inbox. */
async function update(
  tx: Transaction,
  event: EventRow,
  values: Partial<EventRow>,
  notice?: 'eventMoved' | 'eventCancelled',
): Promise<void> {
  await tx.db.update(events).set(values).where(eq(events.id, event.id));
  const userIds = await guestsOf(tx, event);
  if (notice)
    await notify(tx, { userIds }, notice, {
      values: { event: values.title ?? event.title },
      targetId: event.id,
    });
  tx.announce(changed([rooms.company(event.companyId), ...userIds.map(rooms.user)], 'events'));
}

export async function createEvent(tx: Transaction, companyId: string, input: EventValues): Promise<string> {
  requireFutureStart(tx, input);
  const timeZone = input.timeZone ?? tx.settings.TIME_ZONE;
  tx.announce(changed(rooms.company(companyId), 'events'));
  return only(
    await tx.db
      .insert(events)
      .values({ ...input, companyId, timeZone })
      .returning(),
  ).id;
}

export async function editEvent(tx: Transaction, event: EventRow, input: EventValues): Promise<void> {
  requireChangeable(tx, event);
  requireFutureStart(tx, input);
  if (input.capacity < event.bookedCount)
    throw invalid({ capacity: `${event.bookedCount} seats are already booked` });
  const moved = TIME_AND_PLACE.some((field) => input[field] !== event[field]);
  await update(tx, event, input, moved ? 'eventMoved' : undefined);
  if (input.startsAt !== event.startsAt)
    await tx.db.update(bookings).set({ reminded: false }).where(eq(bookings.eventId, event.id));
}

export async function publishEvent(tx: Transaction, event: EventRow): Promise<void> {
  requireChangeable(tx, event);
  requireFutureStart(tx, event);
  await update(tx, event, { status: 'published', wasPublished: true });
}

export async function cancelEvent(tx: Transaction, event: EventRow): Promise<void> {
  if (event.status === 'cancelled') return;
  requireChangeable(tx, event);
  await update(tx, event, { status: 'cancelled', bookedCount: 0 }, 'eventCancelled');
  await tx.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.eventId, event.id));
}

export async function cancelFutureEvents(tx: Transaction, companyId: string): Promise<void> {
  const future = and(eq(events.companyId, companyId), gt(events.startsAt, tx.now()));
  for (const event of await lockEvents(tx, future)) await cancelEvent(tx, event);
}

export const endEvents: Job = async ({ db, now }) => {
  await db
    .update(events)
    .set({ status: 'ended' })
    .where(and(eq(events.status, 'published'), lte(events.endsAt, now())));
};
