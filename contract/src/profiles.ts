import * as z from 'zod';
import { company } from './companies';
import {
  catalogId,
  emailOrEmpty,
  id,
  instant,
  orNull,
  phoneOrEmpty,
  requiredText,
  text,
  typedCode,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';
import { withoutRepeats } from './text';

export const gradYear = wholeNumber(LIMITS.earliestGradYear, LIMITS.latestGradYear);
export const skill = requiredText(LIMITS.skill);

const choices = z
  .array(catalogId)
  .max(LIMITS.choices, `Choose at most ${LIMITS.choices}`)
  .transform((ids) => [...new Set(ids)]);

/** A save replaces the whole profile. A field that may be null is then emptied when left out, and a switch kept. */
export const profileInput = z.object({
  fullName: text(LIMITS.name),
  email: emailOrEmpty,
  phone: orNull(phoneOrEmpty),
  gradYear: z
    .union([z.number(), z.string()])
    .nullish()
    .transform((year) => (String(year ?? '').trim() === '' ? null : (year ?? null)))
    .pipe(gradYear.nullable()),
  schoolOrEmployer: text(LIMITS.title),
  jobTypes: choices,
  areas: choices,
  skills: z.array(skill).max(LIMITS.skills, `Add at most ${LIMITS.skills} skills`).transform(withoutRepeats),
  intro: text(LIMITS.intro),
  visible: z.boolean(),
  hideFromEmployer: z.boolean().optional(),
  photoAfterAccept: z.boolean().optional(),
  acknowledged: z.boolean().optional(),
});
export type ProfileInput = z.input<typeof profileInput>;
export type ProfileValues = z.output<typeof profileInput>;

/** Each switch in the position that shows less. */
export const hidingInput = z
  .object({ visible: z.literal(false), hideFromEmployer: z.literal(true), photoAfterAccept: z.literal(true) })
  .partial();
export type HidingInput = z.output<typeof hidingInput>;

const publicFields = z.object({
  publicCode: z.string(),
  photoUrl: z.string().nullable(),
  gradYear: z.int().nullable(),
  jobTypes: z.array(z.string()),
  areas: z.array(z.string()),
  skills: z.array(z.string()),
  intro: z.string(),
  schoolOrEmployer: z.string(),
});
export type PublicFields = z.output<typeof publicFields>;

const identity = z.object({ fullName: z.string(), email: z.string(), phone: z.string().nullable() });
export type Identity = z.output<typeof identity>;

/** All that a company can receive of a seeker. The identity keys are absent until a scout is accepted. */
export const seeker = publicFields.extend(identity.partial().shape);
export type Seeker = z.output<typeof seeker>;

/** The seeker's own view. */
export const profile = publicFields.extend({
  ...identity.shape,
  userId: id,
  visible: z.boolean(),
  hideFromEmployer: z.boolean(),
  photoAfterAccept: z.boolean(),
  /** Whether they have answered "Where do you work now?". */
  workplaceAnswered: z.boolean(),
  completeness: z.int(),
  updatedAt: instant,
});
export type Profile = z.output<typeof profile>;

/** The switches that an edit moves towards showing less. They take effect whatever else in it is refused. */
export function hidingIn(
  edit: Partial<Pick<Profile, keyof HidingInput>>,
  saved: Pick<Profile, keyof HidingInput>,
): HidingInput | undefined {
  const hiding: HidingInput = {
    ...(saved.visible && edit.visible === false && { visible: false }),
    ...(!saved.hideFromEmployer && edit.hideFromEmployer && { hideFromEmployer: true }),
    ...(!saved.photoAfterAccept && edit.photoAfterAccept && { photoAfterAccept: true }),
  };
  return Object.keys(hiding).length > 0 ? hiding : undefined;
}

export const ownCard = z.object({ seeker });

export const REVOKE_REASONS = ['block', 'takenBack', 'suspension', 'deletion'] as const;
export type RevokeReason = (typeof REVOKE_REASONS)[number];

/** One reveal. A company that is given the name again gets another. */
export const disclosure = z.object({
  company,
  revealedAt: instant,
  /** When the name went out of the company's view. They may still remember it. */
  revokedAt: instant.nullable(),
  revokeReason: z.enum(REVOKE_REASONS).nullable(),
  /** When the company last downloaded the name in a file. */
  exportedAt: instant.nullable(),
  /** The company's latest accepted scout, through which the name can be taken back. */
  scoutId: id.nullable(),
});
export type Disclosure = z.output<typeof disclosure>;

export const block = z.object({ company, createdAt: instant });
export type Block = z.output<typeof block>;

export const publicCodeParams = z.object({ publicCode: typedCode });
