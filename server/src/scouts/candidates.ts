import type { Hiring } from '@job-scouting/contract/hiring';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../db/accounts';
import { candidates } from '../db/hiring';
import { scouts, type ScoutRow } from '../db/scouts';
import type { Transaction } from '../platform/context';
import { jsonRow } from '../platform/database/json';
import { changed, rooms } from '../platform/realtime/announcements';

const ofScout = eq(candidates.scoutId, scouts.id);
const ownerName = sql`(select ${users.recruiterName} from ${users} where ${eq(users.id, candidates.ownerId)})`;
const hiring = jsonRow(
  { stage: candidates.stage, ownerId: candidates.ownerId, ownerName },
  candidates,
  ofScout,
);

/** These two are for a query that has `scouts` in it. */
export const ownerColumn = sql<
  string | null
>`(select ${candidates.ownerId} from ${candidates} where ${ofScout})`;
export const hiringColumn = sql<Hiring | null>`case when ${scouts.status} = 'accepted' then ${hiring} end`;

/** Needs the company's lock, which orders it against a departure. */
export async function canOwn(tx: Transaction, companyId: string, userId: string): Promise<boolean> {
  const isActive = and(
    eq(users.id, userId),
    eq(users.companyId, companyId),
    isNull(users.deletionRequestedAt),
  );
  return (await tx.db.$count(users, isActive)) > 0;
}

export async function startHiring(tx: Transaction, { id, companyId, recruiterId }: ScoutRow): Promise<void> {
  const ownerId = recruiterId && (await canOwn(tx, companyId, recruiterId)) ? recruiterId : null;
  await tx.db.insert(candidates).values({ scoutId: id, ownerId });
}

export async function changeOwner(tx: Transaction, which: SQL, ownerId: string | null): Promise<void> {
  const handedOver = tx.db.select({ id: candidates.scoutId }).from(candidates).where(which);
  // The one alert for unread messages went to the former owner.
  await tx.db
    .update(scouts)
    .set({ companyNotified: false })
    .where(and(inArray(scouts.id, handedOver), isNull(scouts.ending)));
  await tx.db.update(candidates).set({ ownerId }).where(which);
}

export async function releaseScouts(tx: Transaction, companyId: string, userId: string): Promise<void> {
  await changeOwner(tx, eq(candidates.ownerId, userId), null);
  tx.announce(changed(rooms.company(companyId), 'hiring'));
}
