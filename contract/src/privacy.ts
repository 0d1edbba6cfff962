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

/** Half-typed values pass, so only lengths are checked. */
export const profileCheckInput = z.object({
  fullName: text(LIMITS.name).default(''),
  phone: text(LIMITS.phone).nullable().default(null),
  schoolOrEmployer: text(LIMITS.title).default(''),
  skills: z.array(text(LIMITS.skill)).max(LIMITS.skills).default([]),
  intro: text(LIMITS.intro).default(''),
});
export type ProfileCheckInput = z.output<typeof profileCheckInput>;

export const profileCheck = z.object({
  /** The verified companies that `schoolOrEmployer` would hide the seeker from. */
  employers: z.array(companySummary),
  /** The listed companies whose whole name the intro holds, and that the seeker does not hide from yet. */
  namedInIntro: z.array(companySummary),
  /** The parts that could identify the seeker. */
  findings: z.array(z.object({ field: z.enum(['schoolOrEmployer', 'skills', 'intro']), text: z.string() })),
});
export type ProfileCheck = z.output<typeof profileCheck>;
