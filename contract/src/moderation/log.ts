import * as z from 'zod';
import { id, instant } from '../fields';

/** What an operator does against a company or a seeker. */
export const SANCTIONS = [
  'unverifyCompany',
  'suspendCompany',
  'removeLogo',
  'cancelEvent',
  'suspendSeeker',
  'removePhoto',
] as const;

export const OPERATOR_ACTIONS = [
  ...SANCTIONS,
  'verifyCompany',
  'restoreCompany',
  'restoreSeeker',
  'resolveReport',
  'createQrCode',
  'deactivateQrCode',
  'purgeAccount',
] as const;
export type OperatorAction = (typeof OPERATOR_ACTIONS)[number];

export const logEntry = z.object({
  id,
  action: z.enum(OPERATOR_ACTIONS),
  operatorId: id,
  /** A company's name or an event's title at the time, a QR code, or a seeker's public code until their purge. */
  subject: z.string(),
  /** The company or the seeker concerned, if any. */
  companyId: id.nullable(),
  publicCode: z.string().nullable(),
  /** The event's or the report's. */
  itemId: id.nullable(),
  reason: z.string().nullable(),
  createdAt: instant,
});
