import { isDeepStrictEqual } from 'node:util';
import { completeness } from '@job-scouting/contract/completeness';
import { findInProfile } from '@job-scouting/contract/identifying-text';
import type { Profile, ProfileValues } from '@job-scouting/contract/profiles';
import { matchKey } from '@job-scouting/contract/text';
import { and, eq, not } from 'drizzle-orm';
import { NEXT_ORDINAL } from '../db/columns';
import { favorites } from '../db/favorites';
import { identities, identityColumns } from '../db/identity';
import { profiles } from '../db/profiles';
import { scouts } from '../db/scouts';
import { hasBlocked, publicFields } from '../disclosure/gate';
import { announceIdentity, lockOwnProfile } from '../disclosure/seekers';
import { changed, rooms } from '../platform/realtime/announcements';
import { requireListed } from '../platform/config/catalog';
import type { Context, Transaction } from '../platform/context';
import { only, refusal } from '../platform/errors';
import { replaceImage } from '../platform/images/store';
import { readableCode } from '../platform/access/secrets';
import { rememberIfRevealed } from './former-identities';
import { syncSearchEntries } from './search-entry';

export async function createProfile(tx: Transaction, userId: string): Promise<void> {
  const taken = await tx.db
    .insert(profiles)
    .values({ userId, publicCode: readableCode(8), updatedAt: tx.now() })
    .onConflictDoNothing({ target: profiles.publicCode })
    .returning();
  if (taken.length === 0) return createProfile(tx, userId);
  await tx.db.insert(identities).values({ userId });
}

export async function readProfile(context: Context, userId: string): Promise<Profile> {
  const { profile, identity } = only(
    await context.db
      .select({ profile: profiles, identity: identityColumns })
      .from(profiles)
      .innerJoin(identities, eq(identities.userId, profiles.userId))
      .where(eq(profiles.userId, userId)),
  );
  const { score } = completeness({ ...profile, ...identity, hasPhoto: profile.photoId !== null });
  const { visible, updatedAt } = profile;
  return {
    ...publicFields(context.publicUrl, profile),
    ...identity,
    userId,
    visible,
    updatedAt,
    completeness: score,
  };
}

export async function updateProfile(
  tx: Transaction,
  userId: string,
  values: Partial<typeof profiles.$inferInsert>,
  isPublicChange: boolean,
) {
  await tx.db
    .update(profiles)
    .set({ ...values, updatedAt: tx.now(), ...(isPublicChange && { ordinal: NEXT_ORDINAL }) })
    .where(eq(profiles.userId, userId));
  await syncSearchEntries(tx.db, eq(profiles.userId, userId));
  tx.announce(changed(rooms.user(userId), 'profile'));
}

/** A company that has this seeker in a list drops or regains the card at once. A blocked one hears nothing. */
async function announceVisibility(tx: Transaction, userId: string): Promise<void> {
  const interested = await tx.db
    .select({ id: favorites.companyId })
    .from(favorites)
    .where(eq(favorites.seekerId, userId))
    .union(
      tx.db
        .select({ id: scouts.companyId })
        .from(scouts)
        .where(and(eq(scouts.seekerId, userId), not(hasBlocked(userId, scouts.companyId)))),
    );
  const companyRooms = interested.map(({ id }) => rooms.company(id));
  tx.announce(changed(companyRooms, 'favorites', 'seekers', 'scouts'));
}

export async function saveProfile(tx: Transaction, userId: string, input: ProfileValues): Promise<Profile> {
  await lockOwnProfile(tx, userId);
  const before = await readProfile(tx, userId);
  const differs = (...fields: (keyof ProfileValues & keyof Profile)[]) =>
    fields.some((field) => !isDeepStrictEqual(input[field], before[field]));
  requireListed(tx.catalog.jobTypes, 'jobTypes', input.jobTypes, before.jobTypes);
  requireListed(tx.catalog.areas, 'areas', input.areas, before.areas);

  const { fullName, email, phone, acknowledged, ...shown } = input;
  if (!acknowledged && differs('fullName', 'intro', 'skills', 'schoolOrEmployer')) {
    const findings = findInProfile(input);
    if (findings.length > 0) throw refusal('CONTACT_IN_PROFILE', { findings });
  }
  if (differs('fullName', 'email', 'phone')) {
    await rememberIfRevealed(tx, userId);
    await announceIdentity(tx, userId);
  }
  await tx.db.update(identities).set({ fullName, email, phone }).where(eq(identities.userId, userId));
  const isPublicChange = differs('gradYear', 'schoolOrEmployer', 'jobTypes', 'areas', 'skills', 'intro');
  await updateProfile(tx, userId, { ...shown, skillKeys: shown.skills.map(matchKey) }, isPublicChange);
  if (differs('visible')) await announceVisibility(tx, userId);
  return readProfile(tx, userId);
}

export async function savePhoto(tx: Transaction, userId: string, photo: Buffer | null): Promise<Profile> {
  const before = await lockOwnProfile(tx, userId);
  const photoId = await replaceImage(tx, before.photoId, photo);
  await updateProfile(tx, userId, { photoId }, photoId !== before.photoId);
  return readProfile(tx, userId);
}
