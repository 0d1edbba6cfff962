import { idParams, pageOf } from '../fields';
import { scout, scoutInput, scoutQuery, scoutQuota } from '../scouts';
import type { Declarations } from './declaration';

export const scoutEndpoints = {
  'POST /scouts': { summary: 'Send a scout', access: 'recruiter', body: scoutInput, reply: scout },
  'GET /scouts': {
    summary: 'Scouts, by latest activity',
    access: 'party',
    query: scoutQuery,
    reply: pageOf(scout),
  },
  'GET /scouts/:id': { summary: 'One scout', access: 'party', params: idParams, reply: scout },
  'GET /company/scout-quota': { summary: 'Scouts left this month', access: 'recruiter', reply: scoutQuota },
  'POST /scouts/:id/read': { summary: 'Open a scout', access: 'seeker', params: idParams, reply: scout },
  'POST /scouts/:id/accept': {
    summary: 'Accept a scout, which reveals your name and contacts',
    access: 'seeker',
    params: idParams,
    reply: scout,
  },
  'POST /scouts/:id/decline': {
    summary: 'Decline a scout',
    access: 'seeker',
    params: idParams,
    reply: scout,
  },
  'POST /scouts/:id/withdraw': {
    summary: 'Withdraw a scout',
    access: 'recruiter',
    params: idParams,
    reply: scout,
  },
} satisfies Declarations;
