import type { User } from '@job-scouting/contract/accounts';

/** Which set of screens exists. */
export type Audience = 'signedOut' | 'newcomer' | 'operator' | 'seeker' | 'recruiter';

export function audienceOf(user: User | null): Audience {
  if (!user) return 'signedOut';
  if (!user.role || (user.role === 'recruiter' && !user.companyId)) return 'newcomer';
  return user.role;
}
