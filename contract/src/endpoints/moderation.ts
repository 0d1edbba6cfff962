import * as z from 'zod';
import { idParams, pageOf, pageQuery, typedCode } from '../fields';
import { figures } from '../moderation/figures';
import { logEntry } from '../moderation/log';
import {
  companyFile,
  companyRecruiter,
  operatorCompany,
  operatorCompanyQuery,
  operatorEvent,
  reasonInput,
  seekerFile,
  subjectQuery,
  verifyInput,
} from '../moderation/subjects';
import type { Declarations } from './declaration';

const byId = { access: 'operator', params: idParams } as const;
const byCode = { access: 'operator', params: z.object({ publicCode: typedCode }) } as const;
const onCompany = { ...byId, body: reasonInput, reply: operatorCompany };
const onSeeker = { ...byCode, body: reasonInput, reply: seekerFile };

export const moderationEndpoints = {
  'GET /operator/figures': {
    summary: 'What is waiting, and counts by week',
    access: 'operator',
    reply: figures,
  },
  'GET /operator/log': {
    summary: "Every operator's actions, newest first",
    access: 'operator',
    query: subjectQuery,
    reply: pageOf(logEntry),
  },

  'GET /operator/companies': {
    summary: 'Companies, unverified first',
    access: 'operator',
    query: operatorCompanyQuery,
    reply: pageOf(operatorCompany),
  },
  'GET /operator/companies/:id': {
    ...byId,
    summary: 'A company, with its counts and former names',
    reply: companyFile,
  },
  'GET /operator/companies/:id/recruiters': {
    ...byId,
    summary: "A company's accounts, without their names",
    query: pageQuery,
    reply: pageOf(companyRecruiter),
  },
  'GET /operator/companies/:id/events': {
    ...byId,
    summary: 'The events that a company has published, latest first',
    query: pageQuery,
    reply: pageOf(operatorEvent),
  },
  'POST /operator/companies/:id/verify': { ...onCompany, summary: 'Verify a company', body: verifyInput },
  'POST /operator/companies/:id/unverify': {
    ...byId,
    summary: 'Take back a verification',
    reply: operatorCompany,
  },
  'POST /operator/companies/:id/suspend': { ...onCompany, summary: 'Suspend a company and its recruiters' },
  'POST /operator/companies/:id/restore': { ...onCompany, summary: "End a company's suspension" },
  'POST /operator/companies/:id/remove-logo': { ...onCompany, summary: "Remove a company's logo" },

  'POST /operator/events/:id/cancel': {
    ...byId,
    summary: 'Cancel an event that has not ended',
    body: reasonInput,
    reply: operatorEvent,
  },

  'GET /operator/seekers/:publicCode': { ...byCode, summary: "A seeker's public fields", reply: seekerFile },
  'GET /operator/seekers/:publicCode/photo': { ...byCode, summary: "A seeker's photo", reply: 'image' },
  'POST /operator/seekers/:publicCode/suspend': { ...onSeeker, summary: 'Suspend a seeker' },
  'POST /operator/seekers/:publicCode/restore': { ...onSeeker, summary: "End a seeker's suspension" },
  'POST /operator/seekers/:publicCode/remove-photo': { ...onSeeker, summary: "Remove a seeker's photo" },
} satisfies Declarations;
