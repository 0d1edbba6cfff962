import { idParams, pageOf } from '../fields';
import { report, reportQuery, resolveInput } from '../moderation/reports';
import { reportInput } from '../reports';
import type { Declarations } from './declaration';

export const reportEndpoints = {
  'POST /reports': {
    summary: 'Report a company, a seeker, a message, a scout or an event',
    access: 'party',
    body: reportInput,
    rate: 'reports',
    reply: 'nothing',
  },
  'GET /operator/reports': {
    summary: 'Reports, newest first',
    access: 'operator',
    query: reportQuery,
    reply: pageOf(report),
  },
  'POST /operator/reports/:id/resolve': {
    summary: 'Resolve a report, and tell its author the outcome',
    access: 'operator',
    params: idParams,
    body: resolveInput,
    reply: 'nothing',
  },
} satisfies Declarations;
