import type { Instant } from './time';

export const SCOUT_STATUSES = ['sent', 'read', 'accepted', 'declined', 'expired', 'withdrawn'] as const;
export type ScoutStatus = (typeof SCOUT_STATUSES)[number];

export const OPEN_STATUSES = ['sent', 'read'] as const satisfies ScoutStatus[];

export const SIDES = ['seeker', 'company'] as const;
export type Side = (typeof SIDES)[number];

export function otherSide(side: Side): Side {
  return side === 'seeker' ? 'company' : 'seeker';
}

/** Every move of a scout. */
export const SCOUT_MOVES = {
  read: { by: 'seeker', from: ['sent'], to: 'read' },
  accept: { by: 'seeker', from: OPEN_STATUSES, to: 'accepted' },
  decline: { by: 'seeker', from: OPEN_STATUSES, to: 'declined' },
  withdraw: { by: 'company', from: OPEN_STATUSES, to: 'withdrawn' },
  expire: { by: 'clock', from: OPEN_STATUSES, to: 'expired' },
} as const satisfies Record<string, { by: Side | 'clock'; from: readonly ScoutStatus[]; to: ScoutStatus }>;

export type ScoutMove = keyof typeof SCOUT_MOVES;
export type PartyMove = Exclude<ScoutMove, 'expire'>;

export function isOpen(status: ScoutStatus): boolean {
  return OPEN_STATUSES.some((open) => open === status);
}

/** A scout is expired from the instant `expiresAt`, whether or not the job has recorded it. */
export function statusAt(scout: { status: ScoutStatus; expiresAt: Instant }, now: Instant): ScoutStatus {
  return isOpen(scout.status) && scout.expiresAt <= now ? 'expired' : scout.status;
}

/** A repeated move and a late `read` succeed without a change. */
export function outcomeOf(move: ScoutMove, status: ScoutStatus): 'moves' | 'unchanged' | 'refused' {
  const { from, to } = SCOUT_MOVES[move];
  if (from.some((start) => start === status)) return 'moves';
  return move === 'read' || to === status ? 'unchanged' : 'refused';
}

export const DECLINE_REASONS = ['pay', 'role', 'place', 'timing', 'other'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

/**
 * What closes a thread besides its scout's state. `ended` stands for both a block and a deletion, so a company
 * cannot tell them apart. `finished` is either side's "End conversation".
 */
export const ENDINGS = ['ended', 'finished', 'companyGone'] as const;
export type Ending = (typeof ENDINGS)[number];

export const CLOSE_REASONS = ['declined', 'expired', 'withdrawn', ...ENDINGS] as const;
export type CloseReason = (typeof CLOSE_REASONS)[number];

/** Why the scout's thread is read-only, or null while it is open. */
export function closeReason(status: ScoutStatus, ending: Ending | null = null): CloseReason | null {
  return ending ?? CLOSE_REASONS.find((reason) => reason === status) ?? null;
}
