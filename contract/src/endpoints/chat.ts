import { messagePage, messageQuery } from '../chat';
import { idParams } from '../fields';
import type { Declarations } from './declaration';

export const chatEndpoints = {
  'GET /conversations/:id/messages': {
    summary: 'Messages in rising seq',
    access: 'party',
    params: idParams,
    query: messageQuery,
    reply: messagePage,
  },
} satisfies Declarations;
