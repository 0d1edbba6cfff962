import {
  profileInput,
  type Profile,
  type ProfileInput,
  type ProfileValues,
} from '@job-scouting/contract/profiles';
import { splitSkills } from '@job-scouting/contract/skill-list';
import { withoutRepeats } from '@job-scouting/contract/text';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

/** `newSkill` is typed but not yet a tag. It belongs to the form, so that a save keeps it. */
export type ProfileDraft = ProfileInput & { newSkill: string };
export type ProfileControl = Control<ProfileDraft, unknown, ProfileValues>;

export const allSkills = ({ skills, newSkill }: Pick<ProfileDraft, 'skills' | 'newSkill'>) =>
  withoutRepeats([...skills, ...splitSkills(newSkill)]);

export const profileForm = z
  .custom<ProfileDraft>()
  .transform((draft): ProfileInput => ({ ...draft, skills: allSkills(draft) }))
  .pipe(profileInput);

export function draftOf(profile: Profile): ProfileDraft {
  const { fullName, email, schoolOrEmployer, jobTypes, areas, skills, intro } = profile;
  const { visible, hideFromEmployer, photoAfterAccept } = profile;
  const switches = { visible, hideFromEmployer, photoAfterAccept };
  const typed = { phone: profile.phone ?? '', gradYear: String(profile.gradYear ?? ''), newSkill: '' };
  return { fullName, email, schoolOrEmployer, jobTypes, areas, skills, intro, ...switches, ...typed };
}
