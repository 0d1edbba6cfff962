import type { CompanyEvent } from './events';
import { DAY, type Instant } from './time';

export const REMINDER_LEAD = DAY;

/** Whether the event's first day has begun, on the host's clocks. */
export function hasDayCome(
  { startsAt, timeZone }: Pick<CompanyEvent, 'startsAt' | 'timeZone'>,
  now: Instant,
) {
  const dayOf = (instant: Instant) => new Date(instant).toLocaleDateString('en', { timeZone });
  return startsAt <= now || dayOf(startsAt) === dayOf(now);
}

/** Why the event can no longer be booked, edited or cancelled, if so. */
export function eventRefusal(event: Pick<CompanyEvent, 'status' | 'startsAt'>, now: Instant) {
  if (event.status === 'cancelled') return 'EVENT_CANCELLED';
  return event.status !== 'draft' && event.startsAt <= now ? 'EVENT_STARTED' : null;
}

export function bookingRefusal(
  event: Pick<CompanyEvent, 'status' | 'startsAt' | 'bookedCount' | 'capacity'>,
  now: Instant,
) {
  return eventRefusal(event, now) ?? (event.bookedCount >= event.capacity ? 'FULL' : null);
}
