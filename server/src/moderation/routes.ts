import { listMembers } from '../colleagues/members';
import { withoutPublicCodes } from '../disclosure/operators';
import type { Actor } from '../platform/access/actors';
import { transact, type Context, type Transaction } from '../platform/context';
import { route } from '../platform/http/routes';
import { removeEvent, removeLogo, restoreCompany, suspendCompany } from './company-sanctions';
import { listForOperators, listPublishedEvents, readCompanyFile } from './company-files';
import type { Decision } from './decision';
import { readFigures } from './figures';
import { listLog } from './log';
import { readPhoto, readSeekerFile } from './seeker-files';
import { removePhoto, restoreSeeker, suspendSeeker } from './seeker-sanctions';
import { unverifyCompany, verifyCompany } from './verification';

interface DecidingCall {
  context: Context;
  actor: Actor;
  params: { id: string } | { publicCode: string };
  body: { reason: string };
}

function deciding<Result>(apply: (tx: Transaction, subject: string, decision: Decision) => Promise<Result>) {
  return async ({ context, actor, params, body }: DecidingCall) => {
    const subject = 'id' in params ? params.id : params.publicCode;
    const reason = await withoutPublicCodes(context, body.reason);
    return transact(context, (tx) => apply(tx, subject, { operatorId: actor.userId, reason }));
  };
}

export const moderationRoutes = [
  route('GET /operator/figures', ({ context }) => readFigures(context)),
  route('GET /operator/log', ({ context, query }) => listLog(context, query)),

  route('GET /operator/companies', ({ context, query }) => listForOperators(context, query)),
  route('GET /operator/companies/:id', ({ context, params }) => readCompanyFile(context, params.id)),
  route('GET /operator/companies/:id/recruiters', ({ context, params, query }) =>
    listMembers(context, params.id, query),
  ),
  route('GET /operator/companies/:id/events', ({ context, params, query }) =>
    listPublishedEvents(context, params.id, query),
  ),
  route('POST /operator/companies/:id/verify', ({ context, actor, params, body }) =>
    transact(context, (tx) => verifyCompany(tx, actor.userId, params.id, body)),
  ),
  route('POST /operator/companies/:id/unverify', ({ context, actor, params }) =>
    transact(context, (tx) => unverifyCompany(tx, actor.userId, params.id)),
  ),
  route('POST /operator/companies/:id/suspend', deciding(suspendCompany)),
  route('POST /operator/companies/:id/restore', deciding(restoreCompany)),
  route('POST /operator/companies/:id/remove-logo', deciding(removeLogo)),
  route('POST /operator/events/:id/cancel', deciding(removeEvent)),

  route('GET /operator/seekers/:publicCode', ({ context, params }) =>
    readSeekerFile(context, params.publicCode),
  ),
  route('GET /operator/seekers/:publicCode/photo', ({ context, params }) =>
    readPhoto(context, params.publicCode),
  ),
  route('POST /operator/seekers/:publicCode/suspend', deciding(suspendSeeker)),
  route('POST /operator/seekers/:publicCode/restore', deciding(restoreSeeker)),
  route('POST /operator/seekers/:publicCode/remove-photo', deciding(removePhoto)),
];
