import { idParams, pageOf, pageQuery } from '../fields';
import { inboxMessage, notificationToggles, pushTokenInput } from '../inbox';
import type { Declarations } from './declaration';

export const inboxEndpoints = {
  'GET /inbox': {
    summary: 'Notices, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(inboxMessage),
  },
  'POST /inbox/read': {
    summary: 'Mark every notice read',
    access: 'account',
    reply: 'nothing',
    whileDeleting: true,
  },
  'POST /inbox/:id/read': {
    summary: 'Mark a notice read',
    access: 'account',
    params: idParams,
    reply: inboxMessage,
    whileDeleting: true,
  },
  'GET /me/notifications': {
    summary: 'Which notices are pushed',
    access: 'account',
    reply: notificationToggles,
  },
  'PUT /me/notifications': {
    summary: 'Choose which notices are pushed',
    access: 'account',
    body: notificationToggles.partial(),
    reply: notificationToggles,
  },
  'POST /push-tokens': {
    summary: "Record this device's push token",
    access: 'account',
    body: pushTokenInput,
    reply: 'nothing',
  },
} satisfies Declarations;
