import type { EventValues } from '@job-scouting/contract/events';
import { HOUR } from '@job-scouting/contract/time';
import { and, eq, lte } from 'drizzle-orm';
import { bookings, events, type EventRow } from '../db/events';
import { notify } from '../inbox/notify';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { invalid, only } from '../platform/errors';
import type { Job } from '../platform/jobs';
import { changeNotice, requireChangeable, updateEvent } from './changing';

const TIME_AND_PLACE = ['startsAt', 'endsAt', 'mode', 'place', 'onlineUrl'] as const;

function requireFutureStart(tx: Transaction, { startsAt }: { startsAt: string }): void {
  if (startsAt <= tx.now()) throw invalid({ startsAt: 'Choose a time in the future' });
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
  const guests = await updateEvent(tx, event, input);
  if (moved)
    await notify(tx, guests, 'eventMoved', { ...changeNotice({ ...event, ...input }), quietFor: HOUR });
  if (input.startsAt !== event.startsAt)
    await tx.db.update(bookings).set({ reminded: false }).where(eq(bookings.eventId, event.id));
}

export async function publishEvent(tx: Transaction, event: EventRow): Promise<void> {
  requireChangeable(tx, event);
  requireFutureStart(tx, event);
  await updateEvent(tx, event, { status: 'published', wasPublished: true });
}

export { cancelCompanyEvents as cancelFutureEvents } from './cancelling';
export { lockOwnEvent } from './changing';

export const endEvents: Job = async ({ db, now }) => {
  await db
    .update(events)
    .set({ status: 'ended' })
    .where(and(eq(events.status, 'published'), lte(events.endsAt, now())));
};
