import type { Role } from '@job-scouting/contract/accounts';
import type { Access } from '@job-scouting/contract/endpoints/declaration';
import type { Side } from '@job-scouting/contract/scout-states';
import { fault } from '../errors';

/** Whoever holds a valid token. */
export interface Actor {
  sessionId: string;
  userId: string;
  role: Role | null;
  companyId: string | null;
  companyVerified: boolean | null;
  deletionRequestedAt: string | null;
  /** The operators have suspended this seeker, or this recruiter's company. */
  suspended: boolean;
}

export interface Recruiter extends Actor {
  companyId: string;
  companyVerified: boolean;
}

export interface ActorByAccess {
  public: undefined;
  account: Actor;
  party: Actor;
  seeker: Actor;
  recruiter: Recruiter;
  operator: Actor;
}

const RULES: Record<Exclude<Access, 'public'>, { admits: (actor: Actor) => boolean; who: string }> = {
  account: { admits: () => true, who: 'anyone signed in' },
  party: {
    admits: (actor) => actor.role === 'seeker' || actor.companyId !== null,
    who: 'seekers and recruiters',
  },
  seeker: { admits: (actor) => actor.role === 'seeker', who: 'job seekers' },
  recruiter: { admits: (actor) => actor.companyId !== null, who: "a company's recruiters" },
  operator: { admits: (actor) => actor.role === 'operator', who: 'operators' },
};

export function requireAccess(actor: Actor, access: Exclude<Access, 'public'>): void {
  const { admits, who } = RULES[access];
  if (!admits(actor)) throw fault('FORBIDDEN', `This is for ${who} only.`);
}

/** For a call that was on its way as the company's last recruiter left. `company` is its locked row. */
export function requireStaffed(company: { listed: boolean }): void {
  if (!company.listed) throw fault('FORBIDDEN', 'This company has no recruiters left.');
}

/** A party's side of a scout, and the id that stands for that side. */
export function partyOf(actor: Actor): { side: Side; partyId: string } {
  return actor.companyId
    ? { side: 'company', partyId: actor.companyId }
    : { side: 'seeker', partyId: actor.userId };
}
