import type { Scout } from '@job-scouting/contract/scouts';
import { CompanyLogo, SeekerPhoto } from '@/components/ui/Avatars';
import { useSide } from '@/hooks/useSide';

/** The other party's logo or photo. */
export function PartyPicture({ scout, size }: { scout: Scout; size: number }) {
  if (useSide() === 'seeker') return <CompanyLogo company={scout.company} size={size} />;
  return <SeekerPhoto photoUrl={scout.seeker?.photoUrl} size={size} />;
}
