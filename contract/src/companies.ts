import * as z from 'zod';
import { newCompany } from './accounts';
import { catalogId, emailOrEmpty, httpsUrlOrEmpty, id, instant, pageQuery, text } from './fields';
import { answerState } from './favorite-answers';
import { LIMITS } from './limits';
import { listedPosition } from './positions';

/** Enough to draw a company on a card of something else. */
export const companySummary = z.object({
  id,
  name: z.string(),
  industry: z.string(),
  area: z.string(),
  /** Needs no token. */
  logoUrl: z.string().nullable(),
  verified: z.boolean(),
  /** Its last recruiter has left, or it is suspended. Such a company is never shown as verified. */
  gone: z.boolean(),
});
export type CompanySummary = z.output<typeof companySummary>;

export const company = companySummary.extend({ description: z.string(), culture: z.string() });
export type Company = z.output<typeof company>;

/** `blocked` and `favoritedMe` are about the calling seeker, and false for anyone else. */
export const listedCompany = company.extend({ blocked: z.boolean() });
export type ListedCompany = z.output<typeof listedCompany>;

export const companyDetail = listedCompany.extend({
  /** Null until the company is verified. */
  website: z.string().nullable(),
  positions: z.array(listedPosition),
  favoritedMe: z.boolean(),
  ...answerState.shape,
});
export type CompanyDetail = z.output<typeof companyDetail>;

/** For its own recruiters and for operators. */
export const companyRecord = company.omit({ gone: true }).extend({
  website: z.string(),
  workEmail: z.string(),
  createdAt: instant,
});
export type CompanyRecord = z.output<typeof companyRecord>;

/** A field that is left out keeps its value. */
export const companyInput = newCompany.extend({
  description: text(LIMITS.description).optional(),
  culture: text(LIMITS.description).optional(),
  website: httpsUrlOrEmpty.optional(),
  workEmail: emailOrEmpty.optional(),
});
export type CompanyInput = z.output<typeof companyInput>;

export const companyQuery = pageQuery.extend({
  q: text(LIMITS.searchText).optional(),
  industry: catalogId.optional(),
  area: catalogId.optional(),
});
export type CompanyQuery = z.output<typeof companyQuery>;
