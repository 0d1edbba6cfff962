import * as z from 'zod';
import { deletionRequest, user } from '../accounts';
import { id, pageOf, pageQuery } from '../fields';
import type { Declarations } from './declaration';

export const deletionEndpoints = {
  'GET /me/export': {
    summary: 'All that the service holds on your account, as one file',
    access: 'account',
    rate: 'exports',
    reply: { file: 'application/json' },
  },
  'POST /me/deletion': {
    summary: 'Request deletion of your data',
    access: 'account',
    reply: user,
    whileDeleting: true,
  },
  'GET /operator/deletions': {
    summary: 'Pending deletions, oldest first',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(deletionRequest),
  },
  'POST /operator/deletions/:userId/purge': {
    summary: 'Erase an account that asked for it',
    access: 'operator',
    params: z.object({ userId: id }),
    reply: 'nothing',
  },
} satisfies Declarations;
