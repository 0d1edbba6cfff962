import { idParams, pageOf } from '../fields';
import { declineInput, endInput, scout, scoutInput, scoutQuery, scoutQuota } from '../scouts';
import { signature, signatureInput } from '../signatures';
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
    summary: 'Decline a scout, with a reason for the company if you wish',
    access: 'seeker',
    params: idParams,
    body: declineInput,
    reply: scout,
  },
  'POST /scouts/:id/withdraw': {
    summary: 'Withdraw a scout',
    access: 'recruiter',
    params: idParams,
    reply: scout,
  },
  'POST /scouts/:id/end': {
    summary: "End an accepted scout's conversation. A seeker can also take their name back",
    access: 'party',
    params: idParams,
    body: endInput,
    reply: scout,
    whileSuspended: true,
  },
  'GET /me/signature': { summary: 'How seekers see you', access: 'recruiter', reply: signature },
  'PUT /me/signature': {
    summary: 'Sign your scouts and messages from now on',
    access: 'recruiter',
    body: signatureInput,
    reply: signature,
  },
} satisfies Declarations;
