import { completeness } from '@job-scouting/contract/completeness';
import { findInProfile } from '@job-scouting/contract/identifying-text';
import { hidingIn, type Identity, type Profile, type ProfileValues } from '@job-scouting/contract/profiles';
import { eq } from 'drizzle-orm';
import { identities, identityColumns } from '../db/identity';
import { profiles, type ProfileRow } from '../db/profiles';
import { CARD_FIELDS, photoUrlOf } from '../disclosure/gate';
import { announceIdentity } from '../disclosure/seekers';
import { requireListed } from '../platform/config/catalog';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { found, refusal } from '../platform/errors';
import { readableCode } from '../platform/access/secrets';
import { rememberIfRevealed } from './former-identities';
import { differ, updateProfile } from './updating';

const IDENTITY_FIELDS = ['fullName', 'email', 'phone'] as const;
const SCANNED_FIELDS = ['fullName', 'phone', 'intro', 'skills', 'schoolOrEmployer'] as const;

export async function createProfile(tx: Transaction, userId: string): Promise<void> {
  const taken = await tx.db
    .insert(profiles)
    .values({ userId, publicCode: readableCode(8), updatedAt: tx.now() })
    .onConflictDoNothing({ target: profiles.publicCode })
    .returning();
  if (taken.length === 0) return createProfile(tx, userId);
  await tx.db.insert(identities).values({ userId });
}

const profileById = prepared((db, { lock }: { lock: boolean }) => {
  const query = db
    .select({ profile: profiles, identity: identityColumns })
    .from(profiles)
    .innerJoin(identities, eq(identities.userId, profiles.userId))
    .where(eq(profiles.userId, param('userId')));
  return lock ? query.for('no key update') : query;
});

type WholeProfile = ProfileRow & Identity;

async function load({ db }: Context, userId: string, { lock = false } = {}): Promise<WholeProfile> {
  const { profile, identity } = found((await profileById(db, { lock }).execute({ userId }))[0]);
  if (lock && profile.deletionRequested) throw refusal('DELETION_PENDING');
  return { ...profile, ...identity };
}

function present({ publicUrl }: Context, row: WholeProfile): Profile {
  const { score } = completeness({ ...row, hasPhoto: row.photoId !== null });
  return { ...row, photoUrl: photoUrlOf(publicUrl, row), completeness: score };
}

export async function readProfile(context: Context, userId: string): Promise<Profile> {
  return present(context, await load(context, userId));
}

/** Applies only those switches of the edit that show less. */
export async function hideProfile(tx: Transaction, userId: string, edit: Partial<ProfileValues>) {
  const before = await load(tx, userId, { lock: true });
  const hiding = hidingIn(edit, before);
  return present(tx, { ...before, ...(hiding && (await updateProfile(tx, before, hiding))) });
}

function onlyHides(before: WholeProfile, after: WholeProfile): boolean {
  const hiding = hidingIn(after, before);
  const doesMore = differ({ ...before, ...hiding }, after, [
    ...CARD_FIELDS,
    ...IDENTITY_FIELDS,
    'visible',
    'hideFromEmployer',
  ]);
  return !doesMore && (hiding !== undefined || !after.visible);
}

export async function saveProfile(tx: Transaction, userId: string, input: ProfileValues): Promise<Profile> {
  const before = await load(tx, userId, { lock: true });
  const after = { ...before, ...input };
  if (before.suspended && !onlyHides(before, after)) throw refusal('SUSPENDED');
  requireListed(tx.catalog.jobTypes, 'jobTypes', input.jobTypes, before.jobTypes);
  requireListed(tx.catalog.areas, 'areas', input.areas, before.areas);

  const { fullName, email, phone, acknowledged, ...shown } = input;
  if (!acknowledged && differ(before, after, SCANNED_FIELDS)) {
    const findings = findInProfile(input);
    if (findings.length > 0) throw refusal('CONTACT_IN_PROFILE', { findings });
  }
  if (differ(before, after, IDENTITY_FIELDS)) {
    await rememberIfRevealed(tx, userId);
    await announceIdentity(tx, userId);
    await tx.db.update(identities).set({ fullName, email, phone }).where(eq(identities.userId, userId));
  }
  const saved = await updateProfile(tx, before, shown);
  return present(tx, { ...saved, fullName, email, phone });
}
