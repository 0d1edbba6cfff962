import { transact, type Context } from '../platform/context';
import { refusal } from '../platform/errors';
import { route } from '../platform/http/routes';
import { deliverLink, findValidCode } from './codes';
import { createCode, deactivateCode, listCodes } from './managing';

async function requireValidCode(context: Context, code: string) {
  const row = await findValidCode(context, code);
  if (!row) throw refusal('QR_INVALID');
  return row;
}

export const qrRoutes = [
  route('GET /qr/:code', ({ context, params }) => requireValidCode(context, params.code)),
  route('POST /qr/:code/redeem', ({ context, actor, params }) =>
    transact(context, async (tx) => deliverLink(tx, actor.userId, await requireValidCode(tx, params.code))),
  ),
  route('GET /operator/qr-codes', ({ context, query }) => listCodes(context, query)),
  route('POST /operator/qr-codes', ({ context, actor, body }) =>
    transact(context, (tx) => createCode(tx, actor.userId, body)),
  ),
  route('POST /operator/qr-codes/:code/deactivate', ({ context, actor, params }) =>
    transact(context, (tx) => deactivateCode(tx, actor.userId, params.code)),
  ),
];
