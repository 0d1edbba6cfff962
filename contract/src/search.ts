import * as z from 'zod';
import { clientId } from './client-id';
import { catalogId, id, instant, pageOf, pageQuery, repeated, requiredText, text } from './fields';
import { LIMITS } from './limits';
import { gradYear, seeker, skill } from './profiles';
import { scoutSummary } from './scouts';
import { splitSkills } from './skill-list';

export const EXCLUSIONS = ['scouted', 'favorited', 'seen'] as const;

const exclusion = z.enum(EXCLUSIONS);
export type Exclusion = z.output<typeof exclusion>;

const searchOrder = z.enum(['match', 'newest']);

function splitPasted(value: unknown): unknown {
  const skills = typeof value === 'string' ? splitSkills(value) : [];
  return skills.length > 0 ? skills : value;
}

const skills = z
  .preprocess((values) => [values ?? []].flat().flatMap(splitPasted), repeated(skill))
  .default([]);

const criteria = z
  .object({
    q: text(LIMITS.searchText).default(''),
    jobType: repeated(catalogId),
    area: repeated(catalogId),
    gradYear: repeated(gradYear),
    skill: skills,
    anySkill: skills,
    notSkill: skills,
    exclude: repeated(exclusion),
    sort: searchOrder.optional(),
  })
  .refine(({ anySkill }) => anySkill.length <= LIMITS.anyOfSkills, {
    path: ['anySkill'],
    error: `Use at most ${LIMITS.anyOfSkills} "any of" skills`,
  })
  .refine(({ skill, anySkill, notSkill }) => [skill, anySkill, notSkill].flat().length <= LIMITS.skills, {
    path: ['skill'],
    error: `Search by at most ${LIMITS.skills} skills in all`,
  });
export type SearchCriteria = z.output<typeof criteria>;

export const seekerQuery = criteria.safeExtend(pageQuery.shape);
export type SeekerQuery = z.output<typeof seekerQuery>;

export const seekerResult = z.object({
  seeker,
  favorite: z.boolean(),
  scout: scoutSummary.nullable(),
  interested: z.boolean(),
  seen: z.boolean(),
  passed: z.boolean(),
});
export type SeekerResult = z.output<typeof seekerResult>;

/** Why a card was found: its matching skills, and the intro's best line in parts. */
const match = z.object({
  skills: z.array(z.string()),
  line: z.array(z.object({ text: z.string(), marked: z.boolean() })),
});
export type Match = z.output<typeof match>;

/** Only the first page is counted. */
export const searchPage = pageOf(seekerResult.extend({ match: match.optional() })).extend({
  total: z.int().optional(),
  totalCapped: z.boolean().optional(),
});
export type SearchPage = z.output<typeof searchPage>;

export const pass = seekerResult.extend({ createdAt: instant });
export type Pass = z.output<typeof pass>;

export const savedSearchInput = z.object({ name: requiredText(LIMITS.name), query: criteria, clientId });
export type SavedSearchValues = z.output<typeof savedSearchInput>;

const labels = z.array(z.string());

export const savedSearch = z.object({
  id,
  name: z.string(),
  /** Only the parameters that were set. */
  query: z
    .object({
      q: z.string(),
      jobType: labels,
      area: labels,
      gradYear: z.array(z.int()),
      skill: labels,
      anySkill: labels,
      notSkill: labels,
      exclude: z.array(exclusion),
      sort: searchOrder,
    })
    .partial(),
  newCount: z.int(),
});
export type SavedSearch = z.output<typeof savedSearch>;

export const skillQuery = z.object({ q: text(LIMITS.skill).default('') });

export const skillSuggestions = z.object({ items: labels });
