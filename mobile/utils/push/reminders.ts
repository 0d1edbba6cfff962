import { REMINDER_LEAD } from '@job-scouting/contract/event-rules';
import type { Booking } from '@job-scouting/contract/events';
import { inboxTexts } from '@/constants/texts/inbox';
import { formatTime } from '../dates';
import type { Reminder } from './notice';

/** Android holds at most 50 scheduled notifications. Later events get theirs as earlier ones pass. */
const MOST_REMINDERS = 40;

export function remindersFor(bookings: Booking[]): Reminder[] {
  return bookings
    .filter(({ status, event }) => status === 'booked' && event.status === 'published')
    .slice(0, MOST_REMINDERS)
    .map(({ event }) => ({
      eventId: event.id,
      title: inboxTexts.reminder(event.title, formatTime(event.startsAt)),
      at: Date.parse(event.startsAt) - REMINDER_LEAD,
    }));
}
