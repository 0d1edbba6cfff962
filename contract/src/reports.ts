import * as z from 'zod';
import { clientId } from './client-id';
import { requiredText } from './fields';
import { LIMITS } from './limits';

export const REPORT_TARGETS = ['company', 'seeker', 'message', 'scout', 'event'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const reportInput = z.object({
  target: z.enum(REPORT_TARGETS),
  /** The seeker's public code, or else the id. */
  targetId: requiredText(64),
  reason: requiredText(LIMITS.reportReason),
  clientId,
});
export type ReportInput = z.output<typeof reportInput>;
