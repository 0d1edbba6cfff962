import { companyKey } from '@job-scouting/contract/company-names';
import { LIMITS } from '@job-scouting/contract/limits';
import type { HiddenName } from '@job-scouting/contract/privacy';
import { and, eq } from 'drizzle-orm';
import { hidingTexts, isEmployerText } from '../db/hiding';
import { rebuildHidings } from '../disclosure/hidings';
import { nameIndexOf } from '../disclosure/name-index';
import { lockOwnProfile } from '../disclosure/seekers';
import type { Context, Transaction } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { found, invalid, only } from '../platform/errors';
import { indexProfiles } from './search-entry';

const nameColumns = { id: hidingTexts.id, name: hidingTexts.text };

const namesOf = (seekerId: string) =>
  and(eq(hidingTexts.seekerId, seekerId), eq(hidingTexts.because, 'name'));

export function readHiddenNames({ db }: Context, seekerId: string): Promise<HiddenName[]> {
  return db.select(nameColumns).from(hidingTexts).where(namesOf(seekerId)).orderBy(hidingTexts.ordinal);
}

/** A name that is already there, in any spelling, is returned as it was. */
export async function addHiddenName(tx: Transaction, seekerId: string, name: string): Promise<HiddenName> {
  await lockOwnProfile(tx, seekerId);
  const names = await readHiddenNames(tx, seekerId);
  const same = names.find((other) => companyKey(other.name) === companyKey(name));
  if (same) return same;
  if (names.length >= LIMITS.hiddenNames)
    throw invalid({ name: `You can hide from at most ${LIMITS.hiddenNames} names. Remove one first.` });
  const added = await tx.db
    .insert(hidingTexts)
    .values({ seekerId, because: 'name', text: name, ...nameIndexOf(name) })
    .returning(nameColumns);
  await rebuildHidings(tx, seekerId, 'name');
  await indexProfiles(tx, [seekerId]);
  return only(added);
}

export async function removeHiddenName(tx: Transaction, seekerId: string, id: string): Promise<void> {
  await lockOwnProfile(tx, seekerId);
  const [removed] = await tx.db
    .delete(hidingTexts)
    .where(and(namesOf(seekerId), eq(hidingTexts.id, id)))
    .returning(nameColumns);
  found(removed);
  await rebuildHidings(tx, seekerId, 'name');
  await indexProfiles(tx, [seekerId]);
}

const saveEmployerText = prepared((db) => {
  const values = { text: param('text'), head: param('head'), runs: param('runs') };
  return db
    .insert(hidingTexts)
    .values({ seekerId: param('seekerId'), because: 'employer', ...values })
    .onConflictDoUpdate({ target: hidingTexts.seekerId, targetWhere: isEmployerText, set: values });
});

/** An empty text hides from nobody. */
export async function hideFromEmployer(tx: Transaction, seekerId: string, text: string): Promise<void> {
  await (text === ''
    ? tx.db.delete(hidingTexts).where(and(eq(hidingTexts.seekerId, seekerId), isEmployerText))
    : saveEmployerText(tx.db).execute({ seekerId, text, ...nameIndexOf(text) }));
  await rebuildHidings(tx, seekerId, 'employer');
}
