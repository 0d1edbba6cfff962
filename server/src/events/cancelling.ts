import { and, eq, gt } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { bookings, events, type EventRow } from '../db/events';
import { notify } from '../inbox/notify';
import type { Transaction } from '../platform/context';
import {
  changeNotice,
  everyGuest,
  lockEvents,
  lockOwnEvent,
  requireChangeable,
  updateEvent,
} from './changing';

/** Cancels a locked event and its bookings, even while it runs. A guest who blocked the host must know too. */
export async function cancelEvent(tx: Transaction, event: EventRow): Promise<void> {
  if (event.status === 'cancelled') return;
  const guests = await updateEvent(tx, event, { status: 'cancelled', bookedCount: 0 });
  await notify(tx, everyGuest(guests), 'eventCancelled', changeNotice(event));
  await tx.db.update(bookings).set({ status: 'cancelled' }).where(eq(bookings.eventId, event.id));
}

/** Its host can cancel an event only until it starts. */
export async function cancelOwnEvent(tx: Transaction, companyId: string, id: string): Promise<void> {
  const event = await lockOwnEvent(tx, companyId, id);
  if (event.status !== 'cancelled') requireChangeable(tx, event);
  await cancelEvent(tx, event);
}

/** For a company that goes or is suspended: every event that has not ended. */
export async function cancelCompanyEvents(tx: Transaction, companyId: string): Promise<void> {
  const unfinished = and(
    eq(events.companyId, companyId),
    isOneOf(events.status, ['draft', 'published']),
    gt(events.endsAt, tx.now()),
  );
  for (const event of await lockEvents(tx, unfinished)) await cancelEvent(tx, event);
}
