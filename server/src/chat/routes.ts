import { messagePage, messageQuery } from '@job-scouting/contract/chat';
import { idParams } from '@job-scouting/contract/fields';
import { route } from '../platform/http/routes';
import { readMessages } from './thread';

export const chatRoutes = [
  route(
    'GET /conversations/:id/messages',
    {
      summary: 'Messages in rising seq',
      access: 'party',
      params: idParams,
      query: messageQuery,
      reply: messagePage,
    },
    ({ context, actor, params, query }) => readMessages(context, actor, params.id, query),
  ),
];
