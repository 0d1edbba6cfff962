import { type PartyMove } from '@job-scouting/contract/scout-states';
import { transact } from '../platform/context';
import { route, type Handler } from '../platform/http/routes';
import { moveScout } from './moves';
import { listScouts, readScout } from './reading';
import { readQuota, sendScout } from './sending';

function moving(move: PartyMove): Handler<`POST /scouts/:id/${PartyMove}`> {
  return ({ context, actor, params }) => transact(context, (tx) => moveScout(tx, actor, params.id, move));
}

export const scoutRoutes = [
  route('POST /scouts', ({ context, actor, body }) => transact(context, (tx) => sendScout(tx, actor, body))),
  route('GET /scouts', ({ context, actor, query }) => listScouts(context, actor, query)),
  route('GET /scouts/:id', ({ context, actor, params }) => readScout(context, actor, params.id)),
  route('GET /company/scout-quota', ({ context, actor }) => readQuota(context, actor.companyId)),
  route('POST /scouts/:id/read', moving('read')),
  route('POST /scouts/:id/accept', moving('accept')),
  route('POST /scouts/:id/decline', moving('decline')),
  route('POST /scouts/:id/withdraw', moving('withdraw')),
];
