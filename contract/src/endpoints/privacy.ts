import { companyIdParams, idParams, pageOf, pageQuery } from '../fields';
import {
  hiddenFrom,
  hiddenName,
  hiddenNameInput,
  profileCheck,
  profileCheckInput,
  workplaceInput,
} from '../privacy';
import { block } from '../profiles';
import type { Declarations } from './declaration';

export const privacyEndpoints = {
  'GET /me/blocks': {
    summary: 'Companies that you blocked',
    access: 'seeker',
    query: pageQuery,
    reply: pageOf(block),
  },
  'PUT /me/blocks/:companyId': {
    summary: 'Block a company',
    access: 'seeker',
    params: companyIdParams,
    reply: 'nothing',
    whileSuspended: true,
  },
  'DELETE /me/blocks/:companyId': {
    summary: 'Unblock a company; no name, thread or favorite returns',
    access: 'seeker',
    params: companyIdParams,
    reply: 'nothing',
  },
  'GET /me/hidden-from': {
    summary: 'The names that you hide from, and the companies that cannot find you',
    access: 'seeker',
    reply: hiddenFrom,
  },
  'POST /me/hidden-from': {
    summary: 'Hide from every company of a name, registered or not',
    access: 'seeker',
    body: hiddenNameInput,
    reply: hiddenName,
    whileSuspended: true,
  },
  'DELETE /me/hidden-from/:id': {
    summary: 'Stop hiding from a name',
    access: 'seeker',
    params: idParams,
    reply: 'nothing',
  },
  'POST /me/workplace': {
    summary: 'Answer "Where do you work now?", and hide from that name',
    access: 'seeker',
    body: workplaceInput,
    reply: 'nothing',
    whileSuspended: true,
  },
  'POST /me/profile/check': {
    summary: 'The companies that an unsaved profile names, and what in it could identify you',
    access: 'seeker',
    body: profileCheckInput,
    reply: profileCheck,
    whileDeleting: true,
  },
} satisfies Declarations;
