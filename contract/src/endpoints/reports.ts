import { idParams, pageOf } from '../fields';
import { report, reportInput, reportQuery } from '../reports';
import type { Declarations } from './declaration';

export const reportEndpoints = {
  'POST /reports': {
    summary: 'Report a company, a seeker or a message',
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
    summary: 'Mark a report resolved',
    access: 'operator',
    params: idParams,
    reply: 'nothing',
  },
} satisfies Declarations;
