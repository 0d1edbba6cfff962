import * as z from 'zod';
import { ROLES } from '../accounts';
import { flag, id, instant, text } from '../fields';
import { LIMITS } from '../limits';
import { REPORT_TARGETS } from '../reports';
import { moderatedCompany, moderatedEvent, moderatedSeeker, subjectQuery } from './subjects';

export const REPORT_OUTCOMES = ['actionTaken', 'noAction'] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export const report = z.object({
  id,
  target: z.enum(REPORT_TARGETS),
  /** Empty, with no `reporterRole`, once its author is purged. */
  reason: z.string(),
  reporterRole: z.enum(ROLES).nullable(),
  /** Who is reported: a company's name or a seeker's public code. Null once purged. */
  subject: z.string().nullable(),
  /** The reported text as it was then. */
  content: z.string(),
  /** The lesser texts that stood beside it, one on a line. */
  details: z.string(),
  /** What an operator can act on, as it is now. */
  company: moderatedCompany.nullable(),
  profile: moderatedSeeker.nullable(),
  event: moderatedEvent.nullable(),
  /** On the same company or seeker. */
  earlierReports: z.int(),
  /** Whether an operator has acted against the subject since the report. */
  actedOn: z.boolean(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
  outcome: z.enum(REPORT_OUTCOMES).nullable(),
});
export type Report = z.output<typeof report>;

export const reportQuery = subjectQuery.extend({
  resolved: flag.optional(),
  /** A report's id: only those before it, on its company or seeker. */
  earlierThan: id.optional(),
});
export type ReportQuery = z.output<typeof reportQuery>;

/** Without an outcome, the report's `actedOn` decides. The reporter reads the reason. */
export const resolveInput = z
  .object({ outcome: z.enum(REPORT_OUTCOMES).optional(), reason: text(LIMITS.reportReason).optional() })
  .nullish();
export type ResolveInput = z.output<typeof resolveInput>;
