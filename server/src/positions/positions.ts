import { one } from '@job-scouting/contract/changes';
import { LIMITS } from '@job-scouting/contract/limits';
import type { PositionChange, PositionInput } from '@job-scouting/contract/positions';
import { and, eq } from 'drizzle-orm';
import { lockCompany } from '../db/companies';
import { positions } from '../db/positions';
import type { Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { changed, rooms } from '../platform/realtime/announcements';

const isOwn = (companyId: string, id: string) =>
  and(eq(positions.id, id), eq(positions.companyId, companyId));

function announcePositions(tx: Transaction, companyId: string): void {
  tx.announce(changed(rooms.company(companyId), 'positions', one('company', companyId)));
}

export async function createPosition(tx: Transaction, companyId: string, id: string, input: PositionInput) {
  await lockCompany(tx.db, companyId);
  if ((await tx.db.$count(positions, eq(positions.companyId, companyId))) >= LIMITS.positions)
    throw refusal('POSITION_LIMIT');
  announcePositions(tx, companyId);
  return only(
    await tx.db
      .insert(positions)
      .values({ ...input, id, companyId })
      .returning(),
  );
}

export async function editPosition(tx: Transaction, companyId: string, id: string, change: PositionChange) {
  const [row] = await tx.db
    .update(positions)
    // The id keeps the statement whole when nothing else is given.
    .set({ ...change, id })
    .where(isOwn(companyId, id))
    .returning();
  announcePositions(tx, companyId);
  return found(row);
}

export async function deletePosition(tx: Transaction, companyId: string, id: string): Promise<void> {
  found((await tx.db.delete(positions).where(isOwn(companyId, id)).returning())[0]);
  announcePositions(tx, companyId);
}
