import { one } from '@job-scouting/contract/changes';
import { SIDES, type Side } from '@job-scouting/contract/scout-states';
import { eq, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { profiles } from '../db/profiles';
import { scouts, type ScoutRow } from '../db/scouts';
import type { NoticeType, NoticeValues, Other } from '../inbox/notices';
import { notifyEach, type PushRules } from '../inbox/notify';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { ownerColumn } from './candidates';

export type Parties = Pick<ScoutRow, 'id' | 'companyId' | 'seekerId' | 'conversationId'>;

export function isAmong(some: Parties[]) {
  return sql`${scouts.id} = any(${sql.param(some.map(({ id }) => id))}::uuid[])`;
}

export function sideRooms({ companyId, seekerId }: Parties, side: Side): string[] {
  if (side === 'company') return [rooms.company(companyId)];
  return seekerId ? [rooms.user(seekerId)] : [];
}

export const partyRooms = (scout: Parties) => SIDES.flatMap((side) => sideRooms(scout, side));

/** Each scout, and the cards that show its state. */
export async function announceScouts(tx: Transaction, changedScouts: Parties[]): Promise<void> {
  const rows = await tx.db
    .select({
      id: scouts.id,
      companyId: scouts.companyId,
      userId: profiles.userId,
      code: profiles.publicCode,
    })
    .from(scouts)
    .innerJoin(profiles, eq(profiles.userId, scouts.seekerId))
    .where(isAmong(changedScouts));
  for (const { id, companyId, userId, code } of rows) {
    tx.announce(
      changed(rooms.company(companyId), one('scouts', id), one('favorites', code), one('seekers', code)),
      changed(rooms.user(userId), one('scouts', id), one('favorites', companyId)),
    );
  }
}

export type PartyNotice = {
  [Type in NoticeType]: Other extends NoticeValues<Type> ? Type : never;
}[NoticeType];

/**
 * Tells one side of each scout about the other, whom a company's notices name by public code alone.
 * With a `subject`, it replaces that scout's earlier notice on the same one.
 * With `toOwner`, a company's goes to the scout's owner alone, if it has one.
 */
export async function notifyParty(
  tx: Transaction,
  told: Parties[],
  side: Side,
  type: PartyNotice,
  { subject, toOwner, ...pushRules }: { subject?: string; toOwner?: boolean } & PushRules = {},
) {
  if (told.length === 0) return;
  const rows = await tx.db
    .select({
      id: scouts.id,
      userId: profiles.userId,
      companyId: companies.id,
      ownerId: ownerColumn,
      other: side === 'seeker' ? companies.name : profiles.publicCode,
    })
    .from(scouts)
    .innerJoin(companies, eq(companies.id, scouts.companyId))
    .innerJoin(profiles, eq(profiles.userId, scouts.seekerId))
    .where(isAmong(told));
  const deliveries = rows.map(({ id, userId, companyId, ownerId, other }) => ({
    ...(side === 'seeker' ? { userId } : toOwner && ownerId ? { userId: ownerId } : { companyId }),
    values: { other },
    targetId: id,
    subject: subject && `${subject}:${id}`,
  }));
  await notifyEach(tx, type, deliveries, pushRules);
}
