import * as z from 'zod';
import { catalogId, pageQuery, repeated, text } from './fields';
import { LIMITS } from './limits';
import { gradYear, seeker, skill } from './profiles';
import { scoutSummary } from './scouts';

export const seekerQuery = pageQuery.extend({
  jobType: repeated(catalogId),
  area: repeated(catalogId),
  gradYear: repeated(gradYear),
  skill: repeated(skill),
});
export type SeekerQuery = z.output<typeof seekerQuery>;
export type SeekerFilters = Omit<SeekerQuery, 'cursor' | 'limit'>;

export const seekerResult = z.object({ seeker, favorite: z.boolean(), scout: scoutSummary.nullable() });
export type SeekerResult = z.output<typeof seekerResult>;

export const skillQuery = z.object({ q: text(LIMITS.skill).default('') });

export const skillSuggestions = z.object({ items: z.array(z.string()) });
export type SkillSuggestions = z.output<typeof skillSuggestions>;
