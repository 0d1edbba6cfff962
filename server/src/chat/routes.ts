import { route } from '../platform/http/routes';
import { readMessages } from './thread';

export const chatRoutes = [
  route('GET /conversations/:id/messages', ({ context, actor, params, query }) =>
    readMessages(context, actor, params.id, query),
  ),
];
