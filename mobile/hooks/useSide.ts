import type { Side } from '@job-scouting/contract/scout-states';
import { useUser } from './useUser';

/** Which party to a scout the signed-in account is. */
export function useSide(): Side {
  return useUser()?.role === 'recruiter' ? 'company' : 'seeker';
}
