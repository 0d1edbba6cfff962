import * as z from 'zod';
import { company } from './companies';
import { event } from './events';
import { SCOUT_STATUSES } from './scout-states';
import { scoutQuota } from './scouts';

export const seekerHome = z.object({
  newScouts: z.int(),
  newFavorites: z.int(),
  upcomingEvents: z.array(event),
  featuredCompanies: z.array(company),
});

export const dashboard = z.object({
  scouts: z.record(z.enum(SCOUT_STATUSES), z.int()),
  upcomingEvents: z.array(event),
  /** Threads with unread messages, and those messages. */
  unreadChats: z.int(),
  unreadMessages: z.int(),
  quota: scoutQuota,
});
export type Dashboard = z.output<typeof dashboard>;

/** `GET /me/counts`: every badge and tab count. The last six are a seeker's, and 0 for anyone else. */
export const counts = z.object({
  unreadInbox: z.int(),
  unreadMessages: z.int(),
  newScouts: z.int(),
  newFavorites: z.int(),
  scouts: z.int(),
  favorites: z.int(),
  dismissedFavorites: z.int(),
  bookings: z.int(),
});
export type Counts = z.output<typeof counts>;
