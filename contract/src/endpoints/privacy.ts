import { companyIdParams, pageOf, pageQuery } from '../fields';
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
  },
  'DELETE /me/blocks/:companyId': {
    summary: 'Unblock a company; no name, thread or favorite returns',
    access: 'seeker',
    params: companyIdParams,
    reply: 'nothing',
  },
} satisfies Declarations;
