import { companyDetail, companyInput, companyQuery, companyRecord, listedCompany } from '../companies';
import { idParams, pageOf } from '../fields';
import type { Declarations } from './declaration';

export const companyEndpoints = {
  'GET /companies': {
    summary: 'Companies by name',
    access: 'party',
    query: companyQuery,
    reply: pageOf(listedCompany),
  },
  'GET /companies/:id': {
    summary: "A company's page",
    access: 'party',
    params: idParams,
    reply: companyDetail,
  },
  'GET /logos/:id': {
    summary: "A company's logo",
    access: 'public',
    params: idParams,
    rate: 'logos',
    reply: 'image',
  },
  'GET /company': { summary: 'Your company', access: 'recruiter', reply: companyRecord },
  'PUT /company': {
    summary: 'Edit your company; a new name needs verifying again',
    access: 'recruiter',
    body: companyInput,
    reply: companyRecord,
  },
  'PUT /company/logo': {
    summary: 'Set the logo',
    access: 'recruiter',
    body: 'image',
    rate: 'uploads',
    reply: companyRecord,
  },
  'DELETE /company/logo': { summary: 'Remove the logo', access: 'recruiter', reply: companyRecord },
} satisfies Declarations;
