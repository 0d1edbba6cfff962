import { LIMITS } from '@job-scouting/contract/limits';
import { and, eq } from 'drizzle-orm';
import { companies } from '../db/companies';
import { favoriteOf } from '../db/favorites';
import { blocks } from '../db/profiles';
import { rebuildHidings } from '../disclosure/hidings';
import { lockOwnProfile, revoke } from '../disclosure/seekers';
import { endInterest } from '../favorites/answers';
import { removeFavorites } from '../favorites/favorites';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { endThreads } from '../scouts/endings';
import { isOfPair } from '../scouts/ownership';
import { lockScouts } from '../scouts/state';

/** A company that had no favorite or scout hears nothing, so blocking one's employer is silent. */
export async function blockCompany(tx: Transaction, seekerId: string, companyId: string): Promise<void> {
  const { name } = found((await tx.db.select().from(companies).where(eq(companies.id, companyId)))[0]);
  await lockOwnProfile(tx, seekerId);
  const ofPair = isOfPair(companyId, seekerId);
  // Before favorites and reveals, in the order that a company's suspension or going locks them.
  await lockScouts(tx, ofPair);
  await removeFavorites(tx, favoriteOf(companyId, seekerId));
  await endInterest(tx, seekerId, companyId);
  await revoke(tx, { seekerId, companyId }, 'block');
  await endThreads(tx, ofPair);
  // Last, since the steps above tell nothing to a company that is already blocked.
  await tx.db
    .insert(blocks)
    .values({ seekerId, companyId, companyName: name, createdAt: tx.now() })
    .onConflictDoNothing();
  if ((await tx.db.$count(blocks, eq(blocks.seekerId, seekerId))) > LIMITS.blocks)
    throw invalid({ companyId: `You can block at most ${LIMITS.blocks} companies. Unblock one first.` });
  await rebuildHidings(tx, [seekerId], 'namesake');
  tx.announce(changed(rooms.user(seekerId), 'blocks'));
}

export async function unblockCompany(tx: Transaction, seekerId: string, companyId: string): Promise<void> {
  await lockOwnProfile(tx, seekerId);
  await tx.db.delete(blocks).where(and(eq(blocks.seekerId, seekerId), eq(blocks.companyId, companyId)));
  await rebuildHidings(tx, [seekerId], 'namesake');
  tx.announce(changed(rooms.user(seekerId), 'blocks'));
}
