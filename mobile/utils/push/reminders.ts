import { REMINDER_LEAD } from '@job-scouting/contract/event-rules';
import type { Booking } from '@job-scouting/contract/events';
import { inboxTexts } from '@/constants/texts/inbox';
import { formatDateTime } from '../dates';
import type { Reminder } from './notification';

/** Android holds at most 50 scheduled notifications. Later events get theirs as earlier ones pass. */
const MOST_REMINDERS = 40;

export function remindersFor(bookings: Booking[]): Reminder[] {
  return bookings.slice(0, MOST_REMINDERS).map(({ event }) => ({
    eventId: event.id,
    title: inboxTexts.reminder(event.title, formatDateTime(event.startsAt)),
    at: Date.parse(event.startsAt) - REMINDER_LEAD,
  }));
}
