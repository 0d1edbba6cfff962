import { idParams, pageOf, pageQuery } from '../fields';
import { position, positionChange, positionInput } from '../positions';
import type { Declarations } from './declaration';

export const positionEndpoints = {
  'GET /company/positions': {
    summary: "Your company's positions, newest first",
    access: 'recruiter',
    query: pageQuery,
    reply: pageOf(position),
  },
  'POST /company/positions': {
    summary: 'Keep a title, terms and letter to send scouts from',
    access: 'recruiter',
    body: positionInput,
    reply: position,
  },
  'PUT /company/positions/:id': {
    summary: 'Change a position. Scouts already sent keep their terms',
    access: 'recruiter',
    params: idParams,
    body: positionChange,
    reply: position,
  },
  'DELETE /company/positions/:id': {
    summary: 'Delete a position',
    access: 'recruiter',
    params: idParams,
    reply: 'nothing',
  },
} satisfies Declarations;
