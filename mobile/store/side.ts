import type { Side } from '@job-scouting/contract/scout-states';
import type { Session } from './session';

/** Which party to a scout the signed-in account is. */
export function selectSide({ session }: { session: Session | null }): Side {
  return session?.user.role === 'recruiter' ? 'company' : 'seeker';
}
