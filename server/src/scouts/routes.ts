import { idParams, pageOf } from '@job-scouting/contract/fields';
import { SCOUT_MOVES, type PartyMove } from '@job-scouting/contract/scout-states';
import { scout, scoutInput, scoutQuery, scoutQuota } from '@job-scouting/contract/scouts';
import { transact } from '../platform/context';
import { route } from '../platform/http/routes';
import { moveScout } from './moves';
import { listScouts, readScout } from './reading';
import { readQuota, sendScout } from './sending';

function moveRoute(move: PartyMove, summary: string) {
  const access = SCOUT_MOVES[move].by === 'seeker' ? 'seeker' : 'recruiter';
  return route(
    `POST /scouts/:id/${move}`,
    { summary, access, params: idParams, reply: scout },
    ({ context, actor, params }) => transact(context, (tx) => moveScout(tx, actor, params.id, move)),
  );
}

export const scoutRoutes = [
  route(
    'POST /scouts',
    { summary: 'Send a scout', access: 'recruiter', body: scoutInput, reply: scout },
    ({ context, actor, body }) => transact(context, (tx) => sendScout(tx, actor, body)),
  ),
  route(
    'GET /scouts',
    { summary: 'Scouts, by latest activity', access: 'party', query: scoutQuery, reply: pageOf(scout) },
    ({ context, actor, query }) => listScouts(context, actor, query),
  ),
  route(
    'GET /scouts/:id',
    { summary: 'One scout', access: 'party', params: idParams, reply: scout },
    ({ context, actor, params }) => readScout(context, actor, params.id),
  ),
  route(
    'GET /company/scout-quota',
    { summary: 'Scouts left this month', access: 'recruiter', reply: scoutQuota },
    ({ context, actor }) => readQuota(context, actor.companyId),
  ),
  moveRoute('read', 'Open a scout'),
  moveRoute('accept', 'Accept a scout, which reveals your name and contacts'),
  moveRoute('decline', 'Decline a scout'),
  moveRoute('withdraw', 'Withdraw a scout'),
];
