import * as z from 'zod';
import { companyRecord } from '../companies';
import { EVENT_STATUSES } from '../events';
import { flag, id, instant, pageQuery, requiredText, text, typedCode } from '../fields';
import { LIMITS } from '../limits';

/** The person concerned reads it in their Inbox. */
export const reasonInput = z.object({ reason: requiredText(LIMITS.reportReason) });

/** Narrows a list to one company or seeker. */
export const subjectQuery = pageQuery.extend({ companyId: id.optional(), publicCode: typedCode.optional() });
export type SubjectQuery = z.output<typeof subjectQuery>;

export const moderatedCompany = z.object({
  id,
  name: z.string(),
  logoUrl: z.string().nullable(),
  suspendedAt: instant.nullable(),
});
export type ModeratedCompany = z.output<typeof moderatedCompany>;

export const operatorCompany = companyRecord.extend({
  ...moderatedCompany.shape,
  /** False while it is suspended, and once its last recruiter has left. */
  listed: z.boolean(),
});
export type OperatorCompany = z.output<typeof operatorCompany>;

export const companyFile = operatorCompany.extend({
  /** The latest ones, newest first. */
  formerNames: z.array(z.object({ name: z.string(), renamedAt: instant })),
  scoutsSent: z.int(),
  scoutsAccepted: z.int(),
  scoutsDeclined: z.int(),
  blocks: z.int(),
});
export type CompanyFile = z.output<typeof companyFile>;

/** A company that has closed is found by `q` alone. */
export const operatorCompanyQuery = pageQuery.extend({
  q: text(LIMITS.searchText).optional(),
  verified: flag.optional(),
  suspended: flag.optional(),
});
export type OperatorCompanyQuery = z.output<typeof operatorCompanyQuery>;

export const verifyInput = z
  .object({
    /** Refuses a company that was renamed after the operator looked at it. */
    name: text(LIMITS.name).optional(),
    /** It is another company than the verified one of the same name. */
    namesake: z.boolean().optional(),
  })
  .nullish();
export type VerifyInput = z.output<typeof verifyInput>;

/** A recruiter's name stays among their colleagues. */
export const companyRecruiter = z.object({ id, joinedAt: instant, deletionRequestedAt: instant.nullable() });

export const moderatedEvent = z.object({
  id,
  title: z.string(),
  status: z.enum(EVENT_STATUSES),
  endsAt: instant,
});
export type ModeratedEvent = z.output<typeof moderatedEvent>;

export const operatorEvent = moderatedEvent.extend({
  description: z.string(),
  place: z.string().nullable(),
  onlineUrl: z.string().nullable(),
  startsAt: instant,
  bookedCount: z.int(),
});

export const moderatedSeeker = z.object({
  publicCode: z.string(),
  hasPhoto: z.boolean(),
  suspended: z.boolean(),
});
export type ModeratedSeeker = z.output<typeof moderatedSeeker>;

/** The public fields alone: an operator gets no name or contact. */
export const seekerFile = moderatedSeeker.extend({
  gradYear: z.int().nullable(),
  schoolOrEmployer: z.string(),
  jobTypes: z.array(z.string()),
  areas: z.array(z.string()),
  skills: z.array(z.string()),
  intro: z.string(),
  visible: z.boolean(),
  deletionRequested: z.boolean(),
});
export type SeekerFile = z.output<typeof seekerFile>;
