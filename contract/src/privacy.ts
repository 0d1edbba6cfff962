import * as z from 'zod';
import { company, companySummary } from './companies';
import { id, requiredText, text } from './fields';
import { LIMITS } from './limits';

/** A company that several apply to is listed under the first. */
export const HIDING_REASONS = ['employer', 'name', 'namesake'] as const;
export type HidingReason = (typeof HIDING_REASONS)[number];

/** As long as "School or last employer", which is offered as an answer. */
const typedName = requiredText(LIMITS.title);

export const hiddenNameInput = z.object({ name: typedName });

/** Null is "Nowhere". */
export const workplaceInput = z.object({ name: typedName.nullable() });

export const hiddenName = z.object({ id, name: z.string() });
export type HiddenName = z.output<typeof hiddenName>;

export const hiddenFrom = z.object({
  names: z.array(hiddenName),
  /** Verified ones only. */
  companies: z.array(z.object({ company, because: z.enum(HIDING_REASONS) })),
  everyUnverified: z.boolean(),
  /** These cannot find the seeker either, but keep an earlier card through an open or accepted scout. */
  keepingCard: z.array(company),
});
export type HiddenFrom = z.output<typeof hiddenFrom>;

export const namedCompaniesInput = z.object({
  schoolOrEmployer: text(LIMITS.title).default(''),
  intro: text(LIMITS.intro).default(''),
});
export type NamedCompaniesInput = z.output<typeof namedCompaniesInput>;

export const namedCompanies = z.object({
  /** The verified companies that this text would hide the seeker from. */
  schoolOrEmployer: z.array(companySummary),
  /** The listed companies whose whole name the text holds, and that nothing hides the seeker from by name yet. */
  intro: z.array(companySummary),
});
export type NamedCompanies = z.output<typeof namedCompanies>;
