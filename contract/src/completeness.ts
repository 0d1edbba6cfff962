import { isEmail } from './contacts';
import { countCharacters, isBlank } from './text';

export const FULL_INTRO_LENGTH = 200;
export const FULL_SKILL_COUNT = 3;

export interface CompletenessFacts {
  hasPhoto: boolean;
  gradYear: number | null;
  schoolOrEmployer: string;
  jobTypes: readonly string[];
  areas: readonly string[];
  skills: readonly string[];
  intro: string;
  fullName: string;
  email: string;
  visible: boolean;
}

const PARTS = {
  photo: (facts) => facts.hasPhoto,
  fullName: (facts) => !isBlank(facts.fullName),
  email: (facts) => isEmail(facts.email),
  gradYear: (facts) => facts.gradYear !== null,
  schoolOrEmployer: (facts) => !isBlank(facts.schoolOrEmployer),
  jobTypes: (facts) => facts.jobTypes.length > 0,
  areas: (facts) => facts.areas.length > 0,
  skills: (facts) => facts.skills.length >= FULL_SKILL_COUNT,
  intro: (facts) => countCharacters(facts.intro.trim()) >= FULL_INTRO_LENGTH,
  visible: (facts) => facts.visible,
} satisfies Record<string, (facts: CompletenessFacts) => boolean>;

export type CompletenessPart = keyof typeof PARTS;

/** Ten points for each part. */
export function completeness(facts: CompletenessFacts): { score: number; missing: CompletenessPart[] } {
  const missing = (Object.keys(PARTS) as CompletenessPart[]).filter((part) => !PARTS[part](facts));
  return { score: 100 - 10 * missing.length, missing };
}
