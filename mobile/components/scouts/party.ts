import type { Side } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { commonTexts } from '@/constants/texts/common';

/** What `side` calls the other party. A seeker's public code stands in until their name is revealed. */
export function partyName({ company, seeker }: Scout, side: Side): string {
  if (side === 'seeker') return company.name;
  return seeker ? (seeker.fullName ?? seeker.publicCode) : commonTexts.deletedUser;
}
