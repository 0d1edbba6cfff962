import { STAGES } from '@job-scouting/contract/hiring';
import { colleagueTexts } from '@/constants/texts/colleagues';
import { hiringTexts as texts } from '@/constants/texts/hiring';

export const STAGE_OPTIONS = STAGES.map((id) => ({ id, label: texts.stages[id] }));

/** A recruiter need not give a name. */
export const ownerLabel = (name: string | null) =>
  name === null ? texts.noOwner : name || colleagueTexts.unnamed;
