import type { Context } from '../platform/context';

/** Who acts, and why. */
export interface Decision {
  operatorId: string;
  reason: string;
}

/** What the person concerned is told: the reason and where to appeal, but not which operator. */
export function explanation({ settings }: Context, { reason }: Decision) {
  return { reason, contact: settings.CONTACT_EMAIL ?? null };
}
