import { and, eq } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import { partyOf, type Actor } from '../platform/access/actors';
import type { Transaction } from '../platform/context';
import { found } from '../platform/errors';
import { lockScouts } from './state';

export const partyColumn = { seeker: scouts.seekerId, company: scouts.companyId };

export function isOfPair(companyId: string, seekerId: string) {
  return and(eq(scouts.companyId, companyId), eq(scouts.seekerId, seekerId));
}

export function isPartyTo(actor: Actor) {
  const { side, partyId } = partyOf(actor);
  return eq(partyColumn[side], partyId);
}

export const isOwnScout = (actor: Actor, id: string) => and(eq(scouts.id, id), isPartyTo(actor));

export async function lockOwnScout(tx: Transaction, actor: Actor, id: string) {
  return found((await lockScouts(tx, isOwnScout(actor, id)))[0]);
}
