import type { RevokeReason } from '@job-scouting/contract/profiles';
import { isBlank } from '@job-scouting/contract/text';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { identities } from '../db/identity';
import { disclosures, profiles } from '../db/profiles';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Context, Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { param, prepared } from '../platform/database/queries';
import { canOpenCard, isGone, isVisibleTo, revealStands } from './gate';

/** Whatever changes what a company may see of a seeker takes this lock first. */
export async function lockProfile(tx: Transaction, userId: string) {
  const [row] = await tx.db.select().from(profiles).where(eq(profiles.userId, userId)).for('no key update');
  return found(row);
}

export async function lockOwnProfile(tx: Transaction, userId: string) {
  const profile = await lockProfile(tx, userId);
  if (profile.deletionRequested) throw refusal('DELETION_PENDING');
  return profile;
}

/** Whether the company sees this seeker as "Deleted user". */
export async function isGoneFrom({ db }: Context, seekerId: string, companyId: string): Promise<boolean> {
  return (await db.$count(profiles, and(eq(profiles.userId, seekerId), isGone(companyId)))) > 0;
}

const seekerByCode = prepared((db) => {
  const companyId = param('companyId');
  return db
    .select({
      seekerId: profiles.userId,
      visible: sql<boolean>`${isVisibleTo(companyId)}`,
      revealed: sql<boolean>`${revealStands(companyId)}`,
    })
    .from(profiles)
    .where(and(eq(profiles.publicCode, param('publicCode')), canOpenCard(companyId, param('now'))));
});

const lockByCode = prepared((db) =>
  db
    .select({ id: profiles.userId })
    .from(profiles)
    .where(eq(profiles.publicCode, param('publicCode')))
    .for('no key update'),
);

/** The seeker whose card the company can open; anyone else is not found. `visible` is to this company. */
export async function findSeeker({ db, now }: Context, companyId: string, publicCode: string) {
  return found((await seekerByCode(db).execute({ companyId, publicCode, now: now() }))[0]);
}

export async function lockSeeker(tx: Transaction, companyId: string, publicCode: string) {
  // The check is a second statement, so that it sees a block committed while the first one waited.
  await lockByCode(tx.db).execute({ publicCode });
  return findSeeker(tx, companyId, publicCode);
}

const standing = (...which: (SQL | undefined)[]) => and(isNull(disclosures.revokedAt), ...which);

function announceReveals(tx: Transaction, reveals: { seekerId: string }[]): void {
  const seekerRooms = reveals.map(({ seekerId }) => rooms.user(seekerId));
  tx.announce(changed(seekerRooms, 'disclosures'));
}

export async function reveal(tx: Transaction, seekerId: string, companyId: string): Promise<void> {
  const { fullName, email } = only(
    await tx.db.select().from(identities).where(eq(identities.userId, seekerId)),
  );
  if (isBlank(fullName) || isBlank(email)) throw refusal('IDENTITY_MISSING');
  await tx.db.insert(disclosures).values({ seekerId, companyId, revealedAt: tx.now() }).onConflictDoNothing();
  announceReveals(tx, [{ seekerId }]);
}

/** Only to the companies that can see the identity, since even the moment of a change is private. */
export async function announceIdentity(tx: Transaction, seekerId: string): Promise<void> {
  const told = await tx.db
    .select({ id: disclosures.companyId })
    .from(disclosures)
    .where(standing(eq(disclosures.seekerId, seekerId)));
  const companyRooms = told.map(({ id }) => rooms.company(id));
  tx.announce(changed(companyRooms, 'seekers'));
}

/** Ends the reveals of a seeker, to a company, or of one pair. Returns whether any stood. */
export async function revoke(
  tx: Transaction,
  {
    seekerId,
    companyId,
  }: { seekerId: string; companyId?: string } | { seekerId?: string; companyId: string },
  revokeReason: RevokeReason,
): Promise<boolean> {
  const ended = await tx.db
    .update(disclosures)
    .set({ revokedAt: tx.now(), revokeReason })
    .where(
      standing(
        seekerId === undefined ? undefined : eq(disclosures.seekerId, seekerId),
        companyId === undefined ? undefined : eq(disclosures.companyId, companyId),
      ),
    )
    .returning({ seekerId: disclosures.seekerId });
  announceReveals(tx, ended);
  return ended.length > 0;
}

/**
 * Marks every name that the company has as exported, and returns those seekers' ids. The rows stay locked, so
 * a file read for those ids in this transaction holds no name that has been taken back or is not marked.
 */
export async function recordExport(tx: Transaction, companyId: string): Promise<string[]> {
  const exported = await tx.db
    .update(disclosures)
    .set({ exportedAt: tx.now() })
    .where(standing(eq(disclosures.companyId, companyId)))
    .returning({ seekerId: disclosures.seekerId });
  announceReveals(tx, exported);
  return exported.map(({ seekerId }) => seekerId);
}
