import { completeness } from '@job-scouting/contract/completeness';
import { findInProfile } from '@job-scouting/contract/identifying-text';
import { hidingIn, type Identity, type Profile, type ProfileValues } from '@job-scouting/contract/profiles';
import { eq, getTableColumns } from 'drizzle-orm';
import { identities, identityColumns } from '../db/identity';
import { profiles, type ProfileRow } from '../db/profiles';
import { CARD_FIELDS, photoUrlOf } from '../disclosure/gate';
import { announceIdentity } from '../disclosure/seekers';
import { requireListed } from '../platform/config/catalog';
import type { Context, Transaction } from '../platform/context';
import { jsonOf } from '../platform/database/json';
import { isInList, prepared } from '../platform/database/queries';
import { found, refusal } from '../platform/errors';
import { readableCode } from '../platform/access/secrets';
import { sharingTransactions } from '../platform/shared-transactions';
import { rememberIfRevealed } from './former-identities';
import { differ, editOf, updateProfile, updateProfiles } from './updating';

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

type Lock = 'none' | 'waiting' | 'skipping';

const profilesById = prepared((db, lock: Lock) => {
  const query = db
    .select({ whole: jsonOf({ ...getTableColumns(profiles), ...identityColumns }) })
    .from(profiles)
    .innerJoin(identities, eq(identities.userId, profiles.userId))
    .where(isInList(profiles.userId, 'userIds'));
  return lock === 'none'
    ? query
    : query.for('no key update', lock === 'skipping' ? { skipLocked: true } : {});
});

type WholeProfile = ProfileRow & Identity;

/** Returns a function that hands out each profile once, so that no edit starts from a row that another outdates. */
async function load({ db }: Context, userIds: string[], lock: Lock) {
  const rows = await profilesById(db, lock).execute({ userIds });
  const left = new Map(rows.map(({ whole }) => [whole.userId, whole]));
  return (userId: string): WholeProfile => {
    const profile = found(left.get(userId));
    left.delete(userId);
    if (lock !== 'none' && profile.deletionRequested) throw refusal('DELETION_PENDING');
    return profile;
  };
}

function present({ publicUrl }: Context, row: WholeProfile): Profile {
  const { score } = completeness({ ...row, hasPhoto: row.photoId !== null });
  return { ...row, photoUrl: photoUrlOf(publicUrl, row), completeness: score };
}

export async function readProfile(context: Context, userId: string): Promise<Profile> {
  return present(context, (await load(context, [userId], 'none'))(userId));
}

/** Applies only those switches of the edit that show less. */
export async function hideProfile(tx: Transaction, userId: string, edit: Partial<ProfileValues>) {
  const before = (await load(tx, [userId], 'waiting'))(userId);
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

function checkedEdit(tx: Transaction, before: WholeProfile, { acknowledged, ...input }: ProfileValues) {
  const { after } = editOf(tx, before, input);
  if (before.suspended && !onlyHides(before, after)) throw refusal('SUSPENDED');
  requireListed(tx.catalog.jobTypes, 'jobTypes', input.jobTypes, before.jobTypes);
  requireListed(tx.catalog.areas, 'areas', input.areas, before.areas);
  if (!acknowledged && differ(before, after, SCANNED_FIELDS)) {
    const findings = findInProfile(input);
    if (findings.length > 0) throw refusal('CONTACT_IN_PROFILE', { findings });
  }
  return { before, after };
}

async function saveIdentity(tx: Transaction, { userId, fullName, email, phone }: WholeProfile) {
  await rememberIfRevealed(tx, userId);
  await announceIdentity(tx, userId);
  await tx.db.update(identities).set({ fullName, email, phone }).where(eq(identities.userId, userId));
}

export const saveProfile = sharingTransactions(
  async (tx, saves: { userId: string; input: ProfileValues }[]): Promise<Profile[]> => {
    const userIds = saves.map(({ userId }) => userId);
    const take = await load(tx, userIds, saves.length > 1 ? 'skipping' : 'waiting');
    const edits = saves.map(({ userId, input }) => checkedEdit(tx, take(userId), input));
    for (const { before, after } of edits)
      if (differ(before, after, IDENTITY_FIELDS)) await saveIdentity(tx, after);
    await updateProfiles(tx, edits);
    return edits.map(({ after }) => present(tx, after));
  },
);
