import { scouts } from '../db/scouts';
import { transact } from '../platform/context';
import { createOnce } from '../platform/database/create-once';
import { route, type Handler } from '../platform/http/routes';
import { finishConversation } from './endings';
import { moveScout } from './moves';
import { listScouts, readScout } from './reading';
import { readSignature, saveSignature } from './senders';
import { readQuota, sendScout } from './sending';

type PlainMove = 'read' | 'accept' | 'withdraw';

function moving(move: PlainMove): Handler<`POST /scouts/:id/${PlainMove}`> {
  return ({ context, actor, params }) => transact(context, (tx) => moveScout(tx, actor, params.id, move));
}

export const scoutRoutes = [
  route('POST /scouts', ({ context, actor, body: { clientId, ...input } }) =>
    createOnce(context, {
      table: scouts,
      userId: actor.userId,
      clientId,
      create: (id) => transact(context, (tx) => sendScout(tx, actor, input, id)),
      repeat: (id) => readScout(context, actor, id),
    }),
  ),
  route('GET /scouts', ({ context, actor, query }) => listScouts(context, actor, query)),
  route('GET /scouts/:id', ({ context, actor, params }) => readScout(context, actor, params.id)),
  route('GET /company/scout-quota', ({ context, actor }) => readQuota(context, actor.companyId)),
  route('POST /scouts/:id/read', moving('read')),
  route('POST /scouts/:id/accept', moving('accept')),
  route('POST /scouts/:id/withdraw', moving('withdraw')),
  route('POST /scouts/:id/decline', ({ context, actor, params, body }) =>
    transact(context, (tx) => moveScout(tx, actor, params.id, 'decline', body?.reason)),
  ),
  route('POST /scouts/:id/end', ({ context, actor, params, body }) =>
    transact(context, (tx) => finishConversation(tx, actor, params.id, body?.hideName)),
  ),
  route('GET /me/signature', ({ context, actor }) => readSignature(context, actor.userId)),
  route('PUT /me/signature', ({ context, actor, body }) =>
    transact(context, (tx) => saveSignature(tx, actor.userId, body)),
  ),
];
