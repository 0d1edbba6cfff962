import { pushes, pushQuery, reminders } from '../push';
import type { Declarations } from './declaration';

export const pushEndpoints = {
  'GET /push/notices': {
    summary: 'Unread notices that were due a push, for an app that was closed',
    access: 'account',
    query: pushQuery,
    reply: pushes,
  },
  'GET /push/reminders': {
    summary: 'Reminders for a phone to schedule, soonest first',
    access: 'party',
    reply: reminders,
  },
} satisfies Declarations;
