import { isBlank } from '@job-scouting/contract/text';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { identities } from '../db/identity';
import { disclosures, profiles } from '../db/profiles';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Context, Transaction } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { canOpenCard, isGone } from './gate';

/** Whatever changes what a company may see of a seeker takes this lock first. */
export async function lockOwnProfile(tx: Transaction, userId: string) {
  const [row] = await tx.db.select().from(profiles).where(eq(profiles.userId, userId)).for('no key update');
  if (found(row).deletionRequested) throw refusal('DELETION_PENDING');
  return found(row);
}

/** Whether the company sees this seeker as "Deleted user". */
export async function isGoneFrom({ db }: Context, seekerId: string, companyId: string): Promise<boolean> {
  return (await db.$count(profiles, and(eq(profiles.userId, seekerId), isGone(companyId)))) > 0;
}

/** The seeker whose card the company can open; anyone else is not found. */
export async function lockSeeker(tx: Transaction, companyId: string, publicCode: string) {
  // The check is a second statement, so that it sees a block committed while the first one waited.
  await tx.db
    .select({ id: profiles.userId })
    .from(profiles)
    .where(eq(profiles.publicCode, publicCode))
    .for('no key update');
  const [row] = await tx.db
    .select({ seekerId: profiles.userId, visible: profiles.visible })
    .from(profiles)
    .where(and(eq(profiles.publicCode, publicCode), canOpenCard(companyId, tx.now())));
  return found(row);
}

export async function reveal(tx: Transaction, seekerId: string, companyId: string): Promise<void> {
  const { fullName, email } = only(
    await tx.db.select().from(identities).where(eq(identities.userId, seekerId)),
  );
  if (isBlank(fullName) || isBlank(email)) throw refusal('IDENTITY_MISSING');
  await tx.db
    .insert(disclosures)
    .values({ seekerId, companyId, revealedAt: tx.now() })
    .onConflictDoUpdate({
      target: [disclosures.seekerId, disclosures.companyId],
      set: { revokedAt: sql`null` },
    });
  tx.announce(changed(rooms.user(seekerId), 'disclosures'));
}

/** Only to the companies that can see the identity, since even the moment of a change is private. */
export async function announceIdentity(tx: Transaction, seekerId: string): Promise<void> {
  const told = await tx.db
    .select({ id: disclosures.companyId })
    .from(disclosures)
    .where(and(eq(disclosures.seekerId, seekerId), isNull(disclosures.revokedAt)));
  const companyRooms = told.map(({ id }) => rooms.company(id));
  tx.announce(changed(companyRooms, 'seekers'));
}

export async function revoke(tx: Transaction, seekerId: string, companyId: string): Promise<void> {
  await tx.db
    .update(disclosures)
    .set({ revokedAt: tx.now() })
    .where(
      and(
        eq(disclosures.seekerId, seekerId),
        eq(disclosures.companyId, companyId),
        isNull(disclosures.revokedAt),
      ),
    );
}
