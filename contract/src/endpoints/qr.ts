import { pageOf, pageQuery } from '../fields';
import { inboxMessage } from '../inbox';
import { qrCode, qrCodeInput, qrCodeParams, validQrCode } from '../qr';
import type { Declarations } from './declaration';

export const qrEndpoints = {
  'GET /qr/:code': {
    summary: 'Check a registration code',
    access: 'public',
    params: qrCodeParams,
    reply: validQrCode,
  },
  'POST /qr/:code/redeem': {
    summary: "Put a code's link in your Inbox",
    access: 'account',
    params: qrCodeParams,
    reply: inboxMessage,
  },
  'GET /operator/qr-codes': {
    summary: 'Registration codes',
    access: 'operator',
    query: pageQuery,
    reply: pageOf(qrCode),
  },
  'POST /operator/qr-codes': {
    summary: 'Create a registration code',
    access: 'operator',
    body: qrCodeInput,
    reply: qrCode,
  },
  'POST /operator/qr-codes/:code/deactivate': {
    summary: 'Deactivate a code',
    access: 'operator',
    params: qrCodeParams,
    reply: qrCode,
  },
} satisfies Declarations;
