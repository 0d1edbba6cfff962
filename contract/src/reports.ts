import * as z from 'zod';
import { ROLES } from './accounts';
import { flag, id, instant, pageQuery, requiredText } from './fields';
import { LIMITS } from './limits';

export const REPORT_TARGETS = ['company', 'seeker', 'message'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const reportInput = z.object({
  target: z.enum(REPORT_TARGETS),
  /** The company's id, the seeker's public code or the message's id. */
  targetId: requiredText(64),
  reason: requiredText(LIMITS.reportReason),
});
export type ReportInput = z.output<typeof reportInput>;

export const report = z.object({
  id,
  target: z.enum(REPORT_TARGETS),
  reason: z.string(),
  reporterRole: z.enum(ROLES).nullable(),
  /** Who is reported: a company's name or a seeker's public code. Null once purged. */
  subject: z.string().nullable(),
  /** The reported message, or the public text of the company or seeker. */
  content: z.string(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
});
export type Report = z.output<typeof report>;

export const reportQuery = pageQuery.extend({ resolved: flag.optional() });
export type ReportQuery = z.output<typeof reportQuery>;
